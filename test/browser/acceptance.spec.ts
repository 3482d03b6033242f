import { test } from './fixtures';
import { CHECKS, chooseModel, MODELS } from '../support/acceptance';

for (const [name, check] of Object.entries(CHECKS)) {
  test.describe(name, () => {
    if (name.startsWith('12.')) test.use({ serviceWorkers: 'allow' });

    for (const model of MODELS) {
      test(model, async ({ ui }) => {
        await chooseModel(ui, model);
        await check(ui, model);
      });
    }
  });
}
