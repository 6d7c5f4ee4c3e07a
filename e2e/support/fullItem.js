const { expect } = require('@playwright/test');

const { photo, video } = require('./media');

const READY_MADE = [
  'Place on the map',
  'My rating',
  'Link',
  "Seller's phone",
  "Seller's email",
  'Video',
  'Sketch',
];
const CUSTOM = {
  Boxed: 'Checkbox',
  'Bought at': 'Time',
  Shine: 'Slider',
  Paint: 'Colour',
  Queue: 'Stopwatch',
  Extras: 'List',
};

/** Fills the open editor of a default template with a value of each of the 20 types. */
async function fillAllTypes(app, { title = 'Space Ranger', photos } = {}) {
  for (const name of READY_MADE) await app.tap('Add a detail', name);
  for (const [name, type] of Object.entries(CUSTOM)) await app.addDetail(name, type);
  await app.fill({
    Name: title,
    Series: 'Galaxy Patrol',
    Number: '#57',
    'Purchase price': '$1,234.50',
    'Purchase date': '2024-01-02',
    Notes: 'Signed, "mint" sleeve\nSecond line 🚀',
    'Place on the map label': 'Camden Market',
    'Place on the map': '51.5413, -0.1466',
    Link: 'example.com/pop',
    "Seller's phone": '+44 (20) 7946-0000',
    "Seller's email": 'seller@example.com',
    'Bought at': '14:05',
    Shine: '7',
    Paint: 'f80',
  });
  await app.control('checkbox', 'Mint').click();
  await app.control('radio', '4 stars').click();
  await app.control('switch', 'Boxed').click();
  await app.tap('Start Queue', 'Add to Extras');
  await app.fill({ 'Extras row 1': 'Helmet' });
  await app.upload('Choose photos', photos ?? [await photo(app.page)]);
  await app.upload('Library for Video', [await video(app.page)]);
  await app.tap('Draw for Sketch');
  await app.draw();
  await app.tap('Keep', 'Record voice note');
  await app.record();
  await app.tap('Keep', 'Stop Queue');
  await expect(app.button(/^Video 1 of 1/)).toBeVisible();
}

module.exports = { fillAllTypes };
