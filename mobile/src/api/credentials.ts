import type { AuthTokens } from '@wantaem/domain';
import { hasErrorCode } from './apiError';
import type { SendRequest } from './transport';

interface CredentialsOptions {
  sendRequest: SendRequest;
  onRefreshed: (tokens: AuthTokens) => Promise<void>;
  onRefused: () => Promise<void>;
}

/** The tokens of one sign-in, shared by its requests and its socket. */
export class Credentials {
  private pendingRefresh: Promise<void> | null = null;

  constructor(
    public tokens: AuthTokens,
    private readonly options: CredentialsOptions,
  ) {}

  /** Replaces `rejectedAccessToken`. All callers that saw the same token share one request. */
  async refreshTokens(rejectedAccessToken: string): Promise<void> {
    if (rejectedAccessToken !== this.tokens.accessToken) return;
    this.pendingRefresh ??= this.rotateTokens().finally(() => {
      this.pendingRefresh = null;
    });
    await this.pendingRefresh;
  }

  private async rotateTokens(): Promise<void> {
    try {
      const { accessToken, refreshToken } = await this.options.sendRequest<AuthTokens>({
        method: 'POST',
        url: '/auth/refresh',
        data: { refreshToken: this.tokens.refreshToken },
        // The server accepts the previous refresh token until its successor has been used.
        isIdempotent: true,
      });
      await this.options.onRefreshed({ accessToken, refreshToken });
      this.tokens = { accessToken, refreshToken };
    } catch (error) {
      if (hasErrorCode(error, 'INVALID_REFRESH_TOKEN')) await this.options.onRefused();
      throw error;
    }
  }
}
