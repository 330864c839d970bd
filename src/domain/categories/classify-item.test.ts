import { classifyItem } from './classify-item';

describe('app', () => {
  test('prefers the package table to the Android category', () => {
    const category = classifyItem({ type: 'app', name: 'Duolingo', target: 'com.duolingo', appCategory: 'game' });

    expect(category).toBe('education');
  });

  test('uses the publisher of an unlisted package', () => {
    expect(classifyItem({ type: 'app', name: 'Xq', target: 'com.supercell.xq' })).toBe('games');
  });

  test('matches a publisher prefix in whole segments only', () => {
    expect(classifyItem({ type: 'app', name: 'Xq', target: 'com.eaxq.xq' })).toBeNull();
  });

  test('prefers the Android category to keywords', () => {
    const category = classifyItem({ type: 'app', name: 'Bank Job', target: 'com.example.xq', appCategory: 'game' });

    expect(category).toBe('games');
  });

  test.each([
    ['Zombie Sniper 3D', 'games'],
    ['Fashion Store Tycoon', 'games'],
    ['Dragon Keyboard', 'tools'],
    ['Notícias de Hoje', 'news'],
    ['Рецепты на каждый день', 'food'],
    ['みんなの家計簿', 'finance'],
    ['오늘의날씨', 'tools'],
    ['To Do', 'productivity'],
  ])('classifies the name %s as %s', (name, expectedCategory) => {
    expect(classifyItem({ type: 'app', name, target: 'com.example.xq' })).toBe(expectedCategory);
  });

  test('reads keywords in the package name', () => {
    expect(classifyItem({ type: 'app', name: 'Xq', target: 'com.example.freemusicplayer' })).toBe('media');
  });

  test('ignores the top-level domain of the package name', () => {
    expect(classifyItem({ type: 'app', name: 'Xq', target: 'io.example.xq' })).toBeNull();
  });

  test('returns null when two categories tie', () => {
    expect(classifyItem({ type: 'app', name: 'Taxi Recipes', target: 'com.example.xq' })).toBeNull();
  });
});

describe('link', () => {
  test.each([
    ['a listed host', 'https://www.netflix.com/browse', 'media'],
    ['a subdomain of a listed host', 'https://de.m.wikipedia.org/wiki/Berlin', 'education'],
    ['a listed subdomain before its parent', 'https://finance.yahoo.com/', 'finance'],
    ['a brand under a country suffix', 'https://smile.amazon.co.uk/', 'shopping'],
    ['a section of a listed portal', 'https://sport.repubblica.it/', 'sports'],
    ['the documentation of a listed tool', 'https://docs.python.org/3/', 'tools'],
    ['a section of a portal brand', 'https://maps.google.pt/', 'travel'],
    ['a section label on a site that is not a portal', 'https://jobs.netflix.com/', 'media'],
    ['a short brand label under a country suffix', 'https://www.marriott.de/', 'travel'],
    ['the national edition of a listed .com domain', 'https://www.instacart.ca/', 'food'],
    ['an academic suffix', 'https://www.ox.ac.uk/', 'education'],
    ['a keyword in the host', 'https://grandmasrecipes.example/', 'food'],
    ['a topic before a news keyword in the host', 'https://cricketnews.example/', 'sports'],
    ['a numbered mirror of a known site', 'https://ww3.cuevana42.example/', 'media'],
    ['a topical suffix', 'https://xq.travel/', 'travel'],
    ['a topical suffix of two labels', 'https://xq.bank.in/', 'finance'],
    ['a keyword in the host before its suffix', 'https://xqmanga.news/', 'media'],
    ['a hosted site by its own name', 'https://xqrecipes.wordpress.com/', 'food'],
    ['a map URI', 'geo:52.52,13.40', 'travel'],
    ['a map URL on a listed host', 'https://www.google.com/maps/place/Berlin', 'travel'],
  ])('classifies %s', (_description, target, expectedCategory) => {
    expect(classifyItem({ type: 'bookmark', name: 'Xq', target })).toBe(expectedCategory);
  });

  test('reads keywords in the name when the host is unknown', () => {
    expect(classifyItem({ type: 'shared', name: 'Cheap flights', target: 'https://example.com/' })).toBe('travel');
  });

  test('ignores words that suggest a game only in an app name', () => {
    expect(classifyItem({ type: 'bookmark', name: 'Dragon Island', target: 'https://example.com/' })).toBeNull();
  });

  test('ignores the keywords for titles when the name is the host', () => {
    expect(classifyItem({ type: 'bookmark', name: 'xqdaily.example', target: 'https://xqdaily.example/' })).toBeNull();
  });

  test('returns null when the keywords in the host disagree', () => {
    expect(classifyItem({ type: 'bookmark', name: 'Xq', target: 'https://football-shop.example/' })).toBeNull();
  });

  test('does not give a hosted site the category of its hosting service', () => {
    expect(classifyItem({ type: 'bookmark', name: 'Xq', target: 'https://xq.wordpress.com/' })).toBeNull();
  });

  test('ignores a brand label in a subdomain', () => {
    expect(classifyItem({ type: 'bookmark', name: 'Xq', target: 'https://ikea.example.com/' })).toBeNull();
  });

  test('does not match a short label to a listed .com domain', () => {
    expect(classifyItem({ type: 'bookmark', name: 'Xq', target: 'https://gemini.hu/' })).toBeNull();
  });

  test('returns null for a malformed address', () => {
    expect(classifyItem({ type: 'bookmark', name: 'Xq', target: 'not a url' })).toBeNull();
  });
});

describe('file', () => {
  test('prefers keywords in the name to the extension', () => {
    expect(classifyItem({ type: 'document', name: 'Boarding pass.pdf', target: 'content://files/1' })).toBe('travel');
  });

  test('uses the extension of the name', () => {
    expect(classifyItem({ type: 'file', name: 'IMG_0042.JPG', target: 'content://files/1' })).toBe('media');
  });

  test('uses the extension of the URI when the name has none', () => {
    expect(classifyItem({ type: 'file', name: 'Xq', target: 'file:///storage/xq.xlsx' })).toBe('productivity');
  });
});

test('classifies a video as media', () => {
  expect(classifyItem({ type: 'video', name: 'Xq', target: 'dQw4w9WgXcQ' })).toBe('media');
});

test('returns null for a folder', () => {
  expect(classifyItem({ type: 'folder', name: 'Games', target: '' })).toBeNull();
});
