import { useEffect, useState } from 'react';
import { z } from 'zod';
import { parseStoredJson } from '../offline/json';
import type { DocumentDraft } from '../offline/uploadOutbox';
import { userStorage } from '../offline/userStorage';

const draftSchema = z.object({
  title: z.string(),
  category: z.enum(['report', 'scan', 'lab', 'other']),
  file: z.object({ id: z.string(), name: z.string(), mimeType: z.string(), sizeBytes: z.number() }),
});

/** The composer's attachment, which survives leaving the screen and restarting the app. */
export function useAttachmentDraft(patientId: string) {
  const key = `draft-attachment.${patientId}`;
  const [draft, setDraft] = useState<DocumentDraft | null>(null);

  useEffect(() => {
    void userStorage.getItem(key).then((text) => {
      setDraft((current) => current ?? parseStoredJson(text, draftSchema) ?? null);
    });
  }, [key]);

  function updateDraft(nextDraft: DocumentDraft | null): void {
    setDraft(nextDraft);
    const write = nextDraft
      ? userStorage.setItem(key, JSON.stringify(nextDraft))
      : userStorage.removeItem(key);
    // After a failed write the attachment is still in the composer and can be sent.
    write.catch(() => {});
  }

  return [draft, updateDraft] as const;
}
