import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { ScriptError } from '@/dev/servers/script';

import type { Scenario, Scenarios } from './scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

export interface NamedScenario {
  feature: string;
  name: string;
  run: Scenario;
}

function loadFeature(fileName: string): NamedScenario[] {
  const filePath = path.join(SCENARIO_DIRECTORY, fileName);
  const { scenarios } = createRequire(__filename)(filePath) as { scenarios: Scenarios };
  const feature = path.parse(fileName).name;
  return Object.entries(scenarios).map(([name, run]) => ({ feature, name, run }));
}

/** Each of `selectors` is a scenario name or a file name without its extension. */
export function loadScenarios(selectors?: string[]): NamedScenario[] {
  const scenarios = readdirSync(SCENARIO_DIRECTORY).flatMap(loadFeature);
  if (!selectors) return scenarios;

  const selectedScenarios = selectors.flatMap((selector) => {
    const matches = scenarios.filter(({ feature, name }) => [feature, name].includes(selector));
    if (matches.length === 0) throw new ScriptError(`No scenario or file is named "${selector}".`);
    return matches;
  });
  return [...new Set(selectedScenarios)];
}
