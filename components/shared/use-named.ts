import { converterOf } from '@/store/logbook/header';
import { useApp } from '@/store/state/hooks';

/** With several converters, the text after the name of one: by default, the one that the screens show. */
export const useNamed = (text: string, converterId?: string): string =>
  useApp(({ header }) =>
    header.converters.length > 1 ? `${converterOf(header, converterId).name} · ${text}` : text,
  );
