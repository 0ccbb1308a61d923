import { useMemo } from 'react';

import { CatalogPreview } from '@/components/catalog/catalog-preview';
import type { RankDraft } from '@/domain/commands/edit-catalog';
import {
  getImportStep,
  type AddedRow,
  type ImportAnswers,
} from '@/domain/roster-import/import-step';
import type { PersonName } from '@/domain/roster-import/split-name';
import { STARTER_CATALOGS } from '@/domain/starter-catalogs';
import type { OpenedStep, TableState } from '@/hooks/use-roster-import';
import { useSection } from '@/hooks/use-section';
import { useToday } from '@/hooks/use-today';

import { ChoiceStep, type ChoiceQuestion } from './choice-step';
import { ColumnsStep } from './columns-step';
import { FirstRankStep } from './first-rank-step';
import {
  describeDateOrderQuestion,
  describeEmptyCatalogQuestion,
  describeNameSplitQuestion,
  describeRankQuestion,
} from './import-questions';
import { PreviewStep } from './preview-step';

interface TableStepsProps {
  state: TableState;
  /** Shows `state` as a new step, from which Back returns to this one. */
  onPush: (state: TableState) => void;
  onReplace: (state: TableState) => void;
  onConfirm: (rows: AddedRow[], newRanks: readonly RankDraft[]) => void;
  onClose: () => void;
  onBack: () => void;
}

/** Shows the next open question about a table that has been read, or its preview. */
export function TableSteps({
  state,
  onPush,
  onReplace,
  onConfirm,
  onClose,
  onBack,
}: TableStepsProps) {
  const { table, answers, excludedRowNumbers, openedStep } = state;
  const view = useSection();
  const today = useToday();
  const step = useMemo(
    () => getImportStep(table, answers, view, today),
    [table, answers, view, today],
  );
  const starterRanks = STARTER_CATALOGS[view.section.type];

  const openStep = (newStep: OpenedStep) => onPush({ ...state, openedStep: newStep });
  const setAnswers = (newAnswers: ImportAnswers) =>
    onPush({ ...state, answers: newAnswers, openedStep: undefined });
  const addAnswer = (answer: ImportAnswers) => setAnswers({ ...answers, ...answer });
  const renderQuestion = (question: ChoiceQuestion) => <ChoiceStep {...question} onBack={onBack} />;

  function toggleRow(rowNumber: number) {
    const rowNumbers = new Set(excludedRowNumbers);
    if (!rowNumbers.delete(rowNumber)) rowNumbers.add(rowNumber);
    onReplace({ ...state, excludedRowNumbers: rowNumbers });
  }

  function splitName(rowNumber: number, name: PersonName) {
    const nameByRowNumber = new Map(answers.nameByRowNumber).set(rowNumber, name);
    onReplace({ ...state, answers: { ...answers, nameByRowNumber } });
  }

  if (openedStep === 'columns' || step.step === 'columns') {
    return (
      <ColumnsStep
        table={table}
        initialColumns={answers.columns ?? table.mainBlock.columns}
        // The other answers were about the values of the previous columns.
        onAnswer={(columns) => setAnswers({ columns, newRanks: answers.newRanks })}
        onBack={onBack}
      />
    );
  }
  if (openedStep === 'starter_catalog') {
    return (
      <CatalogPreview
        title="Starter catalog"
        drafts={starterRanks}
        onConfirm={() => addAnswer({ newRanks: starterRanks })}
        onBack={onBack}
      />
    );
  }
  if (openedStep === 'first_rank') {
    return (
      <FirstRankStep
        onAnswer={(name) => addAnswer({ newRanks: [{ name, requirementTitles: [] }] })}
        onBack={onBack}
      />
    );
  }

  switch (step.step) {
    case 'date_order':
      return renderQuestion(
        describeDateOrderQuestion(step, (dateOrder) => addAnswer({ dateOrder })),
      );
    case 'name_split':
      return renderQuestion(
        describeNameSplitQuestion(step, (lastNameCount) => addAnswer({ lastNameCount })),
      );
    case 'empty_catalog':
      return renderQuestion(describeEmptyCatalogQuestion(starterRanks, openStep));
    case 'rank':
      return renderQuestion(
        describeRankQuestion(step, (rankId) =>
          addAnswer({ rankIdByName: new Map(answers.rankIdByName).set(step.rankName, rankId) }),
        ),
      );
    case 'preview':
      return (
        <PreviewStep
          preview={step}
          excludedRowNumbers={excludedRowNumbers}
          onToggleRow={toggleRow}
          onSplitName={splitName}
          onChangeColumns={() => openStep('columns')}
          onConfirm={(rows) => onConfirm(rows, step.newRanks)}
          onClose={onClose}
          onBack={onBack}
        />
      );
  }
}
