/** Keeps a batch that is stuck, such as on a lost connection, from delaying the next one. */
const MAX_WAIT_MS = 50;

/**
 * Groups the calls that arrive while a batch is processed into the next batch, whose result they
 * share. A batch starts after all of its calls were made, so what it reads is never stale.
 */
export function batchCalls<Result, Input = void>(
  processBatch: (inputs: Input[]) => Promise<Result>,
): (input: Input) => Promise<Result> {
  let openBatch: { inputs: Input[]; result: Promise<Result> } | null = null;
  let lastResult: Promise<unknown> = Promise.resolve();

  async function runBatch(inputs: Input[]): Promise<Result> {
    let timer: NodeJS.Timeout | undefined;
    await new Promise((resolve) => {
      timer = setTimeout(resolve, MAX_WAIT_MS);
      lastResult.then(resolve, resolve);
    });
    clearTimeout(timer);
    openBatch = null;
    return processBatch(inputs);
  }

  return (input) => {
    if (!openBatch) {
      const inputs: Input[] = [];
      openBatch = { inputs, result: runBatch(inputs) };
      lastResult = openBatch.result;
    }
    openBatch.inputs.push(input);
    return openBatch.result;
  };
}
