import { useState } from 'react';

import type { ImportAnswers } from '@/domain/roster-import/import-step';
import {
  readRosterFile,
  readRosterText,
  type ReadResult,
} from '@/domain/roster-import/read-roster';
import { createRefusal, MAX_ROSTER_BYTE_COUNT } from '@/domain/roster-import/refusal';
import type { RosterTable } from '@/domain/roster-import/table';

import { useAsyncAction } from './use-async-action';
import { useServices } from './use-services';
import { yieldToEventLoop } from './use-task-progress';

/** A step that the user opened, shown in place of the one that the answers lead to. */
export type OpenedStep = 'columns' | 'starter_catalog' | 'first_rank';

export interface TableState {
  stage: 'table';
  table: RosterTable;
  answers: ImportAnswers;
  /** The rows that the user unticked in the preview. */
  excludedRowNumbers: ReadonlySet<number>;
  openedStep?: OpenedStep;
}

type ImportState =
  | { stage: 'source' }
  | { stage: 'paste' }
  | { stage: 'sheet'; tables: readonly RosterTable[] }
  | TableState;

/** Holds the steps of a roster import as a stack. It stores nothing. */
export function useRosterImport() {
  const { files } = useServices();
  const [stack, setStack] = useState<readonly ImportState[]>([]);
  const [refusalMessage, setRefusalMessage] = useState<string>();
  const state = stack.at(-1) ?? { stage: 'source' };

  function showStack(newStack: readonly ImportState[]) {
    setRefusalMessage(undefined);
    setStack(newStack);
  }

  const pushState = (newState: ImportState) => showStack([...stack, newState]);

  function selectTable(table: RosterTable) {
    pushState({ stage: 'table', table, answers: {}, excludedRowNumbers: new Set() });
  }

  function showReadResult(result: ReadResult) {
    if (result.status === 'refused') setRefusalMessage(result.message);
    else if (result.tables.length > 1) pushState({ stage: 'sheet', tables: result.tables });
    else selectTable(result.tables[0]);
  }

  const filePick = useAsyncAction(async () => {
    setRefusalMessage(undefined);
    const pick = await files.pickDocument(MAX_ROSTER_BYTE_COUNT);
    if (pick.status === 'too_large') showReadResult(createRefusal('too_large'));
    if (pick.status !== 'picked') return;
    await yieldToEventLoop();
    showReadResult(await readRosterFile(pick.bytes));
  });

  return {
    state,
    stepIndex: stack.length,
    refusalMessage,
    filePick,
    readText: (text: string) => showReadResult(readRosterText(text)),
    selectTable,
    pushState,
    replaceState: (newState: ImportState) => showStack([...stack.slice(0, -1), newState]),
    popState: () => showStack(stack.slice(0, -1)),
  };
}
