import type { Locator, Page } from '@playwright/test';

import type { Recorder } from './recorder';
import { chooseFiles, getButton, loadSampleLayout, operateSimulator } from '../../test/e2e/support/preview';

/** Starts in the root folder of a first launch. */
export type Scenario = (page: Page, recorder: Recorder) => Promise<void>;

const BOOKMARKS_HTML = `<!DOCTYPE NETSCAPE-Bookmark-file-1><DL>
  <DT><H3>Reading</H3><DL>
    <DT><A HREF="https://en.wikipedia.org/">Wikipedia</A><DT><A HREF="https://www.gutenberg.org/">Project Gutenberg</A>
    <DT><A HREF="https://longreads.com/">Longreads</A></DL>
  <DT><H3>Outdoors</H3><DL>
    <DT><A HREF="https://www.komoot.com/">Hiking routes</A><DT><A HREF="https://www.yr.no/">Weather</A></DL>
  <DT><A HREF="https://archive.org/">Internet Archive</A></DL>`;

function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).last();
}

function getField(page: Page, label: string): Locator {
  return page
    .getByRole('textbox', { name: label, exact: true })
    .or(page.getByRole('searchbox', { name: label }))
    .last();
}

/** Keyed by the id of the topic in help-topics.ts, whose written steps each scenario follows. */
export const SCENARIOS: Record<string, Scenario> = {
  async 'create-folder'(page, { tap, typeText, showResult }) {
    await loadSampleLayout(page);
    await tap(getButton(page, /^Travel,/));
    await tap(getButton(page, 'Add'));
    await tap(getButton(page, 'Folder'));
    await typeText(getField(page, 'Name'), 'Norway');
    await tap(getButton(page, 'Create'));
    await tap(getButton(page, /^Norway,/));
    await showResult(getButton(page, 'Import items'));
  },

  async 'add-shortcut'(page, { tap, typeText, showResult }) {
    await loadSampleLayout(page);
    await tap(getButton(page, /^Recipes,/));
    await tap(getButton(page, 'Add'));
    await tap(getButton(page, 'Bookmark'));
    await typeText(getField(page, 'Address'), 'example.com/ramen');
    await typeText(getField(page, 'Name'), 'Ramen');
    await tap(getButton(page, 'Save'));
    await showResult(getButton(page, /^Ramen,/));
  },

  async 'move-items'(page, { tap, longPress, showResult }) {
    await loadSampleLayout(page);
    await longPress(getButton(page, /^Lease 2027,/));
    await tap(getButton(page, /^Bus times,/));
    await tap(getButton(page, 'Cut'));
    await tap(getButton(page, /^Tools,/));
    await tap(getButton(page, 'Paste'));
    await showResult(getButton(page, 'Undo'));
  },

  async search(page, { tap, typeText, showResult }) {
    await loadSampleLayout(page);
    await tap(getButton(page, 'Search everything'));
    await typeText(getField(page, 'Search everything'), 'tra');
    await tap(page.getByRole('checkbox', { name: /^Links/ }));
    await tap(getButton(page, /^Tram 28/));
    await showResult(page.getByRole('heading', { name: 'Lisbon trip' }));
  },

  async 'restore-items'(page, { tap, longPress, showResult }) {
    await loadSampleLayout(page);
    await longPress(getButton(page, /^Media,/));
    await tap(getButton(page, 'Delete'));
    await tap(page.getByRole('dialog').getByRole('button', { name: 'Delete' }));
    await tap(getButton(page, 'Menu'));
    await tap(getButton(page, 'Trash'));
    await tap(getButton(page, 'Restore Media'));
    await tap(getButton(page, 'Back'));
    await showResult(getButton(page, /^Media,/));
  },

  async 'default-folders'(page, { tap, showResult }) {
    await tap(getButton(page, 'Menu'));
    await tap(getButton(page, 'Import'));
    await tap(getButton(page, /^Default app folders/));
    await tap(getButton(page, /^Add \d+ apps/));
    await showResult(getButton(page, /^Social,/));
  },

  async 'import-bookmarks'(page, { tap, showResult }) {
    const file = { name: 'bookmarks.html', mimeType: 'text/html', buffer: Buffer.from(BOOKMARKS_HTML) };
    await tap(getButton(page, 'Menu'));
    await tap(getButton(page, 'Import'));
    await tap(getButton(page, /^Browser bookmarks/));
    await chooseFiles(page, () => tap(getButton(page, 'Choose file')), file);
    await tap(getButton(page, 'Import 6 links'));
    await tap(getButton(page, /^Imported bookmarks,/));
    await showResult(getButton(page, /^Reading,/));
  },

  async 'save-shared'(page, { tap, showResult }) {
    await loadSampleLayout(page);
    await operateSimulator(page, (panel) => panel.getByRole('button', { name: 'Share sample' }).click());
    await tap(getButton(page, 'Root, Save to'));
    await tap(getButton(page, /^Travel/));
    await tap(getButton(page, 'Choose this folder'));
    await tap(getButton(page, 'Save'));
    await showResult(getButton(page, /^Tram 28 timetable,/));
  },

  async 'sync-playlists'(page, { tap, showResult }) {
    await tap(getButton(page, 'Menu'));
    await tap(getButton(page, 'Import'));
    await tap(getButton(page, /^Video playlists/));
    await tap(getButton(page, 'Connect YouTube'));
    await tap(page.getByRole('switch', { name: /^Weeknight cooking/ }));
    await showResult(getText(page, '8 added'), 500);
    await tap(getButton(page, 'Back'));
    await tap(getButton(page, 'Back'));
    await tap(getButton(page, /^Weeknight cooking,/));
    await showResult(getButton(page, /^Pasta basics,/));
  },

  async 'style-folder'(page, { tap, showResult }) {
    await loadSampleLayout(page);
    await tap(getButton(page, /^Recipes,/));
    await tap(getButton(page, 'Menu'));
    await tap(getButton(page, /^Folder style/));
    await tap(page.getByRole('checkbox', { name: 'Color', exact: true }));
    await tap(page.getByRole('radio', { name: 'Forest' }));
    await tap(getButton(page, 'Save'));
    await showResult(getButton(page, /^Shakshuka,/));
  },

  async 'add-widget'(page, { tap }) {
    await loadSampleLayout(page);
    await tap(getButton(page, /^Social,/));
    await tap(getButton(page, 'Menu'));
    await tap(getButton(page, 'Add widget'));
    await tap(getButton(page, 'Fewer columns'));
    await tap(getButton(page, 'More rows'));
    // On a phone, the launcher's confirmation follows. The preview has nothing to show for it.
    await tap(getButton(page, 'Add to home screen'));
  },

  async 'back-up'(page, { tap, showResult }) {
    await loadSampleLayout(page);
    await tap(getButton(page, 'Menu'));
    await tap(getButton(page, 'Settings'));
    await tap(getButton(page, 'Backup & Transfer'));
    await tap(getButton(page, 'Backup now'));
    await showResult(page.getByRole('alert'));
  },
};
