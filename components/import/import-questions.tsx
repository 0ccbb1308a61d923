import { RankEmblem } from '@/components/art/rank-emblem';
import { formatCatalogCounts } from '@/components/catalog/format-catalog-counts';
import type { RankDraft } from '@/domain/commands/edit-catalog';
import type { DateOrderQuestion } from '@/domain/roster-import/date-order';
import type { NameSplitQuestion, RankQuestion } from '@/domain/roster-import/import-step';
import type { DateOrder } from '@/domain/roster-import/parse-date';
import type { LastNameCount } from '@/domain/roster-import/split-name';
import { countTableRows, type RosterTable } from '@/domain/roster-import/table';
import { formatCount } from '@/domain/text';
import { formatLongDate } from '@/utils/format-date';

import type { Choice, ChoiceQuestion } from './choice-step';

const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  day_first: 'Day first',
  month_first: 'Month first',
  year_first: 'Year first',
};

export function describeSheetQuestion(
  tables: readonly RosterTable[],
  onAnswer: (table: RosterTable) => void,
): ChoiceQuestion {
  return {
    title: 'Which sheet?',
    description: 'This workbook has several lists. Choose the one with your youth.',
    choices: tables.map((table) => ({
      key: table.sheetName,
      title: table.sheetName,
      description: formatCount(countTableRows(table), 'row'),
      icon: 'table-chart',
      onPress: () => onAnswer(table),
    })),
  };
}

export function describeDateOrderQuestion(
  { rowNumber, text, options }: DateOrderQuestion,
  onAnswer: (order: DateOrder) => void,
): ChoiceQuestion {
  return {
    title: 'Which date is this?',
    description: `Row ${rowNumber} says ${text}. Every birth date will be read the same way.`,
    choices: options.map(({ order, date }) => ({
      key: order,
      title: date ? formatLongDate(date) : 'Not a date: leave it out',
      description: DATE_ORDER_LABELS[order],
      icon: date ? 'event' : 'event-busy',
      onPress: () => onAnswer(order),
    })),
  };
}

export function describeNameSplitQuestion(
  { text, options }: NameSplitQuestion,
  onAnswer: (lastNameCount: LastNameCount) => void,
): ChoiceQuestion {
  return {
    title: 'Which is the last name?',
    description: `Your list says “${text}”. Other names will be split the same way, and you can change any of them before they are added.`,
    choices: options.map(({ firstName, lastName, lastNameCount }) => ({
      key: lastName,
      title: lastName,
      description: `First name: ${firstName}`,
      icon: 'badge',
      onPress: () => onAnswer(lastNameCount),
    })),
  };
}

export function describeEmptyCatalogQuestion(
  starterRanks: readonly RankDraft[],
  onAnswer: (step: 'starter_catalog' | 'first_rank') => void,
): ChoiceQuestion {
  return {
    title: 'They need a rank',
    description: 'Each youth works on a rank, and this section has none yet.',
    choices: [
      {
        key: 'starter_catalog',
        title: 'Use the starter catalog',
        description: formatCatalogCounts(starterRanks),
        icon: 'auto-awesome',
        onPress: () => onAnswer('starter_catalog'),
      },
      {
        key: 'first_rank',
        title: 'Name my first rank',
        description: 'Add its requirements later',
        icon: 'edit',
        onPress: () => onAnswer('first_rank'),
      },
    ],
  };
}

export function describeRankQuestion(
  { rankName, youthCount, ranks }: RankQuestion,
  onAnswer: (rankId: string | null) => void,
): ChoiceQuestion {
  const subject = formatCount(youthCount, 'youth has', 'youth have');
  const rankChoices = ranks.map(({ id, name }, index): Choice => ({
    key: id,
    title: name,
    leading: <RankEmblem index={index} size="sm" />,
    onPress: () => onAnswer(id),
  }));

  if (rankName === '') {
    return {
      title: 'Where do they start?',
      description: `${subject} no rank in your list. You can move anyone later.`,
      choices: rankChoices,
    };
  }
  return {
    title: 'Which rank is this?',
    description: `${subject} the rank “${rankName}” in your list. Which of your ranks is that?`,
    choices: [
      ...rankChoices,
      { key: '', title: 'Leave them out', icon: 'block', onPress: () => onAnswer(null) },
    ],
  };
}
