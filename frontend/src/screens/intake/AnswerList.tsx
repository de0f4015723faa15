import { Fragment, type ComponentProps } from 'react';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import type { Intake, Question, Section } from '../../shared/hooks/intake';
import { AnswerRow } from './AnswerRow';
import { getVisibleSections } from './visibility';

interface AnswerListProps {
  intake: Intake;
  getRowProps?: (question: Question, section: Section) => Partial<ComponentProps<typeof AnswerRow>>;
}

/** Every visible question with its answer, by section. */
export function AnswerList({ intake, getRowProps }: AnswerListProps) {
  return getVisibleSections(intake).map((section) => (
    <Fragment key={section.id}>
      <SectionHeading title={section.title} />
      <RowGroup>
        {section.questions.map((question) => (
          <AnswerRow
            key={question.id}
            intake={intake}
            question={question}
            {...getRowProps?.(question, section)}
          />
        ))}
      </RowGroup>
    </Fragment>
  ));
}
