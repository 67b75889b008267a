import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUploadSlipMutation } from '../../api/queries/bankTransfers';
import { Button, ErrorBanner, Sheet, Text } from '../../components';
import { PhotoPicker, UploadProgress } from '../../components/photo';
import type { Photo } from '../../platform';

interface SlipSheetProps {
  transferId: string;
  isOpen: boolean;
  onClose: () => void;
  /** Called when an upload fails, which can happen after the sheet was closed. */
  onFailure: () => void;
}

export function SlipSheet({
  transferId,
  isOpen,
  onClose,
  onFailure,
}: SlipSheetProps): ReactElement {
  const { t } = useTranslation();
  const [photo, setPhoto] = useState<Photo | null>(null);
  const [progress, setProgress] = useState(0);
  const upload = useUploadSlipMutation(transferId, setProgress);

  function changePhoto(nextPhoto: Photo | null) {
    upload.reset();
    setPhoto(nextPhoto);
  }

  function sendSlip(slip: Photo) {
    upload.mutate(slip, {
      onSuccess: () => {
        setPhoto(null);
        onClose();
      },
      onError: onFailure,
    });
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('bank.steps.slip.title')}
      onClose={onClose}
      footer={
        photo && (
          <Button
            label={t(upload.isError ? 'common.retry' : 'bank.slip.send')}
            isLoading={upload.isPending}
            onPress={() => sendSlip(photo)}
          />
        )
      }
    >
      <Text color="textSecondary">{t('bank.slip.hint')}</Text>
      <PhotoPicker photo={photo} onChange={changePhoto} isDisabled={upload.isPending} />
      {upload.isPending && <UploadProgress fraction={progress} />}
      <ErrorBanner error={upload.error} />
    </Sheet>
  );
}
