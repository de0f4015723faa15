import { z } from 'zod';
import { parseStoredJson } from '../offline/json';
import type { DocumentDraft } from '../offline/uploadOutbox';
import { useStoredDraft } from './useStoredDraft';

const draftSchema = z.object({
  title: z.string(),
  category: z.enum(['report', 'scan', 'lab', 'other']),
  file: z.object({ id: z.string(), name: z.string(), mimeType: z.string(), sizeBytes: z.number() }),
});

/** The composer's attachment. */
export function useAttachmentDraft(patientId: string) {
  const [text, setText] = useStoredDraft(`draft-attachment.${patientId}`);

  function updateDraft(draft: DocumentDraft | null): void {
    setText(draft ? JSON.stringify(draft) : '');
  }

  return [parseStoredJson(text || null, draftSchema), updateDraft] as const;
}
