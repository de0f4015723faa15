import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormFields';
import { FormSheet } from '../../components/FormSheet';
import { showToast } from '../../components/Toast';
import { formatDateTime } from '../../shared/format/dateTime';
import { useVideoUrlMutation, type Appointment } from '../../shared/hooks/appointments';
import { i18n } from '../../shared/i18n';
import { PatientIdentity } from '../patients/PatientIdentity';

const MAX_URL_LENGTH = 2_000;

const videoLinkSchema = z.object({
  videoUrl: z
    .string()
    .trim()
    .regex(/^https:\/\/[^\s/]\S*$/i, i18n.t('appointments.videoLink.invalid')),
});

interface VideoLinkSheetProps {
  appointment: Appointment;
  onClose: () => void;
}

export function VideoLinkSheet({ appointment, onClose }: VideoLinkSheetProps) {
  const { t } = useTranslation();
  const mutation = useVideoUrlMutation(appointment);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(videoLinkSchema),
    defaultValues: { videoUrl: appointment.videoUrl ?? '' },
  });

  function saveLink(videoUrl: string | null) {
    mutation.mutate(videoUrl, {
      onSuccess: () => {
        showToast(t(`appointments.videoLink.${videoUrl ? 'saved' : 'removed'}`));
        onClose();
      },
    });
  }

  return (
    <FormSheet
      title={t('appointments.videoLink.title')}
      subtitle={formatDateTime(appointment.start)}
      isDirty={formState.isDirty}
      mutation={mutation}
      onSubmit={handleSubmit(({ videoUrl }) => saveLink(videoUrl))}
      onClose={onClose}
    >
      <PatientIdentity patientId={appointment.patientId} />
      <FormTextField
        control={control}
        name="videoUrl"
        label={t('appointments.videoLink.label')}
        hint={t('appointments.videoLink.hint')}
        placeholder={t('appointments.videoLink.placeholder')}
        inputMode="url"
        textContentType="URL"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_URL_LENGTH}
      />
      {appointment.videoUrl && (
        <Button
          variant="text"
          label={t('appointments.videoLink.remove')}
          disabled={mutation.isPending}
          requiresConnection
          onPress={() => saveLink(null)}
        />
      )}
    </FormSheet>
  );
}
