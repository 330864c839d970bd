import type { TestDependencies } from './create-test-dependencies';

export function formatLink(title: string, url = `https://example.com/${encodeURIComponent(title)}`) {
  return `<DT><A HREF="${url}" ADD_DATE="1700000000">${title}</A>\n`;
}

export function formatFolder(title: string, ...children: string[]) {
  return `<DT><H3>${title}</H3>\n<DL><p>\n${children.join('')}</DL><p>\n`;
}

export function formatExport(...children: string[]) {
  return `<!DOCTYPE NETSCAPE-Bookmark-file-1>\n<H1>Bookmarks</H1>\n<DL><p>\n${children.join('')}</DL><p>\n`;
}

/** "Link 1" to "Link <count>", with the addresses that `insertBookmarks` gives them. */
export function formatLinks(count: number) {
  return Array.from({ length: count }, (_, index) =>
    formatLink(`Link ${index + 1}`, `https://example.com/${index + 1}`),
  ).join('');
}

/** Makes an export of `children` the file that the picker returns next. */
export function queueExport({ documentPicker }: TestDependencies, ...children: string[]) {
  documentPicker.queueFiles([{ name: 'bookmarks.html', content: formatExport(...children) }]);
}
