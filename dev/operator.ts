// Works the web build as a user would, for the browser tests, the screenshots and the benchmark.

import type { Page } from '@playwright/test';

import type { Contents } from '@/store/logbook/contents';

import { asBackup, textOf } from './sample-plant';

export function operatorAt(page: Page) {
  const control = (id: string) => page.getByTestId(id);

  async function tap(...ids: string[]) {
    for (const id of ids) await control(id).click();
  }

  /** Answers the file picker that a control opens: with a path, or with a name and content. */
  async function pick(id: string, name: string, content?: string | Buffer) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(id)]);
    await chooser.setFiles(
      content === undefined ? name : { name, mimeType: 'text/plain', buffer: Buffer.from(content) },
    );
  }

  async function confirm() {
    await control('confirm').click({ timeout: 600_000 });
    await control('confirm').waitFor({ state: 'detached', timeout: 600_000 });
  }

  /** Waits until no result is out of date and nothing is loading. */
  async function settle() {
    await page.evaluate(
      'new Promise((painted) => requestAnimationFrame(() => setTimeout(painted)))',
    );
    const busy = page.locator('[aria-busy=true], [role=progressbar]');
    await busy.first().waitFor({ state: 'detached' });
  }

  return {
    control,
    tap,
    pick,
    confirm,
    settle,
    open: (path: string) => page.goto(path),
    find: (id: string) => control(id).scrollIntoViewIfNeeded().then(settle),
    hideKeypad: async () => (await control('key-hide').isVisible()) && tap('key-hide'),
    chartsDrawn: () => page.locator('canvas').nth(1).waitFor(),

    async type(values: Record<string, string | number>) {
      for (const [field, value] of Object.entries(values))
        await control(`input-${field}`).fill(String(value));
    },

    async read(id: string) {
      await settle();
      return control(id).innerText();
    },

    /** Overwrites a stored value behind the app's back. */
    damage: (key: string, text: string) =>
      page.evaluate(
        async (entry) => {
          const opening = indexedDB.open('turndown');
          await new Promise((resolve) => (opening.onsuccess = resolve));
          const writing = opening.result.transaction('values', 'readwrite');
          writing.objectStore('values').put(entry.text, entry.key);
          await new Promise((resolve) => (writing.oncomplete = resolve));
        },
        { key, text },
      ),

    async restore(contents: Contents) {
      await tap('nav-settings');
      await pick('import-backup', 'backup.json', await textOf(asBackup(contents)));
      await confirm();
      await tap('nav-start');
    },
  };
}
