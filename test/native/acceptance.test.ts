import { renderApp } from './render-app';
import { CHECKS, chooseModel, MODELS } from '../support/acceptance';

describe.each(MODELS)('under the %s model', (model) => {
  test.each(Object.entries(CHECKS))('%s', async (_, check) => {
    const ui = await renderApp();
    await chooseModel(ui, model);
    await check(ui, model);
  });
});
