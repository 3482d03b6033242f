import { CHECKS, chooseModel, MODELS } from '../support/acceptance';
import { renderApp } from './render-app';

describe.each(MODELS)('under the %s model', (model) => {
  test.each(Object.entries(CHECKS))('%s', async (_, check) => {
    const ui = await renderApp();
    await chooseModel(ui, model);
    await check(ui, model);
  });
});
