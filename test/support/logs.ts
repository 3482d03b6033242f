import { fileOf } from '@/dev/file-of';
import { firstMapping } from '@/store/formats/log/first-mapping';
import { STANDARD_STOCK } from '@/store/formats/log/meanings';
import { questionsAbout } from '@/store/formats/log/questions';
import { readHeats } from '@/store/formats/log/read-heats';
import { readTable } from '@/store/formats/log/read-table';
import { runAtOnce } from '@/store/learning/steps';

/** `answer` stands for the user, and may change the mapping. */
export async function readLog(
  content,
  answer = (mapping) => mapping,
  choices = {},
  stock = STANDARD_STOCK,
) {
  const table = await readTable(fileOf('log', content), choices, () => {});
  if (!table.ok) return table.refusal;
  const mapping = answer(firstMapping(table.value, stock, null));
  const questions = questionsAbout(table.value, choices, mapping, stock).map(
    ({ kind, column, meanings }) =>
      [kind, table.value.headings[column] ?? meanings].join(' ').trim(),
  );
  if (questions.length > 0) return { questions };
  const { heats, leftOut } = runAtOnce(readHeats(table.value, mapping, stock));
  return { heats: [...heats.values()].flat(), leftOut };
}
