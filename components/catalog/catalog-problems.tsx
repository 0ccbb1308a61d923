import { Banner } from '@/components/ui/banner';
import { Column } from '@/components/ui/column';
import type { CatalogProblem } from '@/domain/catalog-text/parse-catalog';
import { formatCount } from '@/domain/text';

const MAX_SHOWN_PROBLEM_COUNT = 3;
const MAX_EXCERPT_LENGTH = 40;

function formatExcerpt(text: string): string {
  return text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
}

export function CatalogProblems({ problems }: { problems: readonly CatalogProblem[] }) {
  const hiddenCount = problems.length - MAX_SHOWN_PROBLEM_COUNT;
  return (
    <Column>
      {problems.slice(0, MAX_SHOWN_PROBLEM_COUNT).map(({ lineNumber, text, message }) => (
        <Banner
          key={lineNumber}
          tone="error"
          title={`Line ${lineNumber}: ${formatExcerpt(text)}`}
          message={message}
        />
      ))}
      {hiddenCount > 0 && (
        <Banner
          tone="error"
          message={`${formatCount(hiddenCount, 'more line')} to fix after these.`}
        />
      )}
    </Column>
  );
}
