import once from 'lodash/once';
import { useEffect, useState } from 'react';

/** Loads once, and again after a failure. React's own `lazy` would hold the result back for 300 ms. */
function loadable<Module>(fetchIt: () => Promise<Module>) {
  let loaded: Module | undefined;
  let loading: Promise<Module> | undefined;

  function load() {
    loading ??= fetchIt().then((module) => (loaded = module));
    loading.catch(() => (loading = undefined));
    return loading;
  }

  function useModule() {
    const [module, setModule] = useState(loaded);
    useEffect(() => {
      load().then(setModule, (error: unknown) =>
        setModule(() => {
          throw error;
        }),
      );
    }, []);
    return module;
  }

  return { load, useModule };
}

const chunk = loadable(() => import('./chunk.web'));

const skia = loadable(async () =>
  (await chunk.load()).LoadSkiaWeb({ locateFile: (file) => `/${file}` }),
);

export const useSheetModule = loadable(async () => (await chunk.load()).sheetModule()).useModule;

const chart = loadable(async () => (await skia.load().then(chunk.load)).chartModule());

export const useChartModule = chart.useModule;

export const canDrawCharts = once(
  (): boolean => document.createElement('canvas').getContext('webgl2') !== null,
);

/** Skia is 8 MB of WebAssembly, which a browser compiles beside the page. */
export const fetchAhead = (): void => void skia.load();
