import { createContext, use } from 'react';

import { WORDS, type Words } from './words';

export const WordsContext = createContext<Words>(WORDS.en);

export const useWords = (): Words => use(WordsContext);
