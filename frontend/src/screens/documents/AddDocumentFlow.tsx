import { useState } from 'react';
import { useAdapters, type PickedFile, type PickResult } from '../../shared/adapters';
import type { DocumentDraft } from '../../shared/offline/uploadOutbox';
import { CameraSheet } from './CameraSheet';
import { getSizeErrorCode, suggestTitle } from './documentForm';
import { NewDocumentSheet } from './NewDocumentSheet';
import { pickPatientPhoto } from './photoPick';
import { SourceSheet, type Source, type SourceProblem } from './SourceSheet';

const MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'image/heic', 'image/heif'];

type Step =
  | { name: 'source'; problem?: SourceProblem }
  | { name: 'camera' }
  | { name: 'details'; file: PickedFile; defaultTitle: string };

interface AddDocumentFlowProps {
  patientId: string;
  title: string;
  submitLabel: string;
  /** Receives the file after it has been encrypted into the upload queue's storage. */
  onSubmit: (draft: DocumentDraft) => void;
  onClose: () => void;
}

/** Asks for a file, then for its title and category. It is open while it is mounted. */
export function AddDocumentFlow({ title, onClose, ...detailsProps }: AddDocumentFlowProps) {
  const { camera, files } = useAdapters();
  const [step, setStep] = useState<Step>({ name: 'source' });
  const [isPicking, setIsPicking] = useState(false);
  const showProblem = (problem: SourceProblem) => setStep({ name: 'source', problem });

  function acceptFile(file: PickedFile, defaultTitle = '') {
    const problem = getSizeErrorCode(file);
    if (!problem) {
      setStep({ name: 'details', file, defaultTitle });
      return;
    }
    void files.deletePickedFile(file);
    showProblem(problem);
  }

  function handlePick(result: PickResult, source: Source) {
    if (result.status === 'denied') showProblem('libraryDenied');
    if (result.status !== 'picked') return;
    // A photo's name, such as IMG_0412, would make a useless title.
    acceptFile(result.file, source === 'file' ? suggestTitle(result.file.name) : '');
  }

  async function openSource(source: Source) {
    if (source === 'file') handlePick(await files.pickDocument(MIME_TYPES), source);
    else if (source === 'library')
      handlePick(await pickPatientPhoto(detailsProps.patientId), source);
    else if ((await camera.requestPermission()) === 'granted') setStep({ name: 'camera' });
    else showProblem('cameraDenied');
  }

  function selectSource(source: Source) {
    setIsPicking(true);
    openSource(source)
      .catch(() => showProblem('unreadable'))
      .finally(() => setIsPicking(false));
  }

  if (step.name === 'camera') {
    return <CameraSheet onAccept={acceptFile} onClose={() => setStep({ name: 'source' })} />;
  }
  if (step.name === 'details') {
    return (
      <NewDocumentSheet
        {...detailsProps}
        file={step.file}
        defaultTitle={step.defaultTitle}
        onClose={onClose}
      />
    );
  }
  return (
    <SourceSheet
      title={title}
      problem={step.problem}
      busy={isPicking}
      onSelect={selectSource}
      onClose={onClose}
    />
  );
}
