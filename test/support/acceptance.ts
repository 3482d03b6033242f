// The twelve acceptance checks, written once for the browser and for Jest's ios and android presets.
// `ui` works the real screens, and each of its `expect` calls waits for the screen to agree.

const HEAT = {
  hmMass: 150,
  hmTemp: 1340,
  hmC: '4.5',
  hmSi: '0,5',
  hmMn: '0.3',
  hmP: '0.08',
  scrap: 30,
  lime: 8,
};

async function setUp(ui, values = {}) {
  await ui.tap('new-heat');
  await ui.type({ ...HEAT, ...values });
}

/** Saves a heat and types a measurement that is off its prediction by so much. */
async function measureHeat(ui, number, c, t) {
  await ui.tap('new-heat', 'save-heat', `heat-${number}`, 'enter-measurement');
  await ui.type({
    c: (Number(await ui.read('predicted-c')) + c).toFixed(3),
    t: Number(await ui.read('predicted-t')) + t,
  });
  await ui.tap('save-measurement');
}

async function teach(ui, errors) {
  for (const [i, [c, t]] of errors.entries()) {
    await measureHeat(ui, i + 1, c, t);
    await ui.expectText('outcome', /in the bias memory/);
    await ui.tap('nav-start');
  }
}

export const MODELS = ['balance', 'linear'];

export async function chooseModel(ui, model) {
  if (model === 'balance') return;
  await ui.tap('nav-settings', 'model-linear');
  await ui.expectText('open-calibration', /Shop formula/);
  await ui.tap('nav-start');
}

export const CHECKS = {
  async '1. a fresh install has an empty dashboard'(ui) {
    await ui.expectWords('No heats yet');
    await ui.expectWords('Advisory model — always sample.');
    await ui.expectText('bias-c', '0.000');
    await ui.expectText('bias-t', '0.0');
  },

  async '2. a forecast gives carbon, temperature, basicity and blow time'(ui, model) {
    await setUp(ui);
    await ui.tap('mode-forecast');
    await ui.type({ o2Volume: 8100 });
    // By hand, the shop formula gives 0.2362 % and 1850.1 °C.
    await ui.expectText('result-predC', model === 'linear' ? '0.236' : /^0\.(0[4-9]|1[0-7])\d$/);
    await ui.expectText('result-predT', model === 'linear' ? '1850' : /^1(6[3-9]|7[0-2])\d$/);
    await ui.expectText('result-basicity', '4.59');
    await ui.expectText('result-blowTimeMin', '13.5');
  },

  async '3. an invalid field is marked, and Save is disabled'(ui) {
    await setUp(ui, { hmC: 6 });
    await ui.expectWords('Only 3.5–5 %');
    await ui.expectDisabled('save-heat');
    await ui.expectText('result-o2Volume', '–');
  },

  async '4. low basicity warns and suggests lime, but changes nothing'(ui) {
    await setUp(ui, { lime: 4 });
    await ui.expectText('warning-basicity', /Basicity/);
    await ui.expectWords('Add 1.6 t lime → B 3.2');
    await ui.expectValue('lime', '4');
  },

  async '5. Apply raises the lime, recalculates and logs it'(ui) {
    await setUp(ui, { lime: 4 });
    await ui.expectText('result-basicity', '2.29');
    await ui.tap('apply-lime');
    await ui.expectValue('lime', '5.6');
    await ui.expectText('result-basicity', '3.21');
    await ui.expectWords('Lime 4 t → 5.6 t');
    await ui.tap('save-heat', 'heat-1');
    await ui.expectWords('Lime 4 t → 5.6 t');
  },

  async '6. a recipe’s oxygen forecasts its target'(ui) {
    await ui.tap('new-heat', 'grade', 'grade-DC04');
    await ui.type({ targetC: '0.04', targetT: 1665 });
    await ui.expectText('suggestion-coolant', /Add .*scrap.*→\s166[4-6]\s°C/s);
    const oxygen = await ui.read('result-o2Volume');
    await ui.tap('mode-forecast');
    await ui.expectValue('o2Volume', oxygen);
    await ui.expectText('result-predC', '0.040');
  },

  async '7. the first measurement sets the bias of the next heat'(ui) {
    await teach(ui, [[0.02, 0]]);
    await ui.expectText('bias-c', '+0.006');
    await ui.tap('new-heat');
    await ui.expectText('result-biasC', '+0.006');
  },

  async '8. the temperature bias stops at 25'(ui) {
    await teach(ui, [
      [0, 55],
      [0, 40],
      [0, 30],
    ]);
    await ui.expectText('bias-t', '+25.0');
  },

  async '9. an outlier is labelled, and moves neither bias nor hit rate'(ui) {
    await teach(ui, [
      [0.01, 0],
      [0, 0],
      [0, 0],
    ]);
    await measureHeat(ui, 4, 0.15, 0);
    await ui.expectWords('Is this right?');
    await ui.tap('confirm');
    await ui.expectText('detail', /Outlier/);
    await ui.tap('nav-start');
    await ui.expectText('bias-c', '+0.003');
    await ui.expectText('hit-rate-model', '100');
  },

  async '10. an overload is flagged'(ui) {
    await setUp(ui, { hmMass: 140, scrap: 30 });
    await ui.expectText('warning-overload', /Overload.*10\st too much/s);
  },

  async '11. deleting a heat in memory recomputes the bias'(ui) {
    await teach(ui, [
      [0.02, 0],
      [0.03, 0],
    ]);
    await ui.expectText('bias-c', '+0.015');
    await ui.tap('heat-2', 'delete-heat', 'confirm');
    await ui.expectWords('Heat 2 deleted');
    await ui.tap('nav-start');
    await ui.expectText('bias-c', '+0.006');
  },

  async '12. every screen works without the network'(ui) {
    await ui.offline(async () => {
      await teach(ui, [[0.06, 5]]);
      await ui.tap('nav-heats', 'heat-1', 'enter-reading', 'back', 'log-reblow');
      await ui.type({ o2Volume: 150 });
      await ui.tap('save-reblow');
      await ui.expectText('change-log', /Reblow/);
      await ui.tap('nav-trend');
      await ui.expectCharts();
      await ui.tap('nav-shift');
      await ui.expectText('shift-reblows', '1');
      await ui.tap('nav-settings', 'open-calibration', 'open-import');
      await ui.expectWords('Choose the plant’s log');
      await ui.tap('nav-settings', 'open-help');
      await ui.expectWords('About');
    });
  },
};
