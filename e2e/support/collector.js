// Uses the app as a collector does: by the roles and names of its controls.
const { expect } = require('@playwright/test');

const { withStoredMedia } = require('./mediaStore');

/** Runs in the page. A form follows a field that was just added as it grows, in several scrolls. */
function whenScrollingRests() {
  return new Promise((resolve) => {
    let timer = setTimeout(resolve, 250);
    const restart = () => {
      clearTimeout(timer);
      timer = setTimeout(resolve, 250);
    };
    addEventListener('scroll', restart, true);
  });
}

class Collector {
  constructor(page) {
    this.page = page;
  }

  control(role, name) {
    return this.page.getByRole(role, { name, exact: typeof name === 'string' });
  }

  button(name) {
    return this.control('button', name);
  }

  box(name) {
    return this.page
      .getByLabel(name, { exact: true })
      .and(this.page.locator('input:visible, textarea:visible'));
  }

  text(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  byTestId(id) {
    return this.page.getByTestId(id).filter({ visible: true });
  }

  async tap(...names) {
    for (const name of names) await this.button(name).click();
  }

  /** Unlike a finger, Playwright would aim at a closing sheet, or rows about to be replaced. */
  inReach(locator) {
    return locator.and(this.page.locator(':not([inert] *):not([aria-busy=true] *)'));
  }

  /** Opens a field that a long form shows as a small control. */
  async unfold(name) {
    const folded = this.inReach(this.byTestId('folded-field').and(this.button(name)));
    await this.inReach(this.box(name)).or(folded).first().waitFor();
    if (await folded.count()) await folded.click();
  }

  async fill(values) {
    for (const [name, value] of Object.entries(values)) {
      await this.unfold(name);
      await this.inReach(this.box(name)).fill(value);
    }
  }

  /** With the camera open. */
  async shoot(count = 1) {
    for (let shot = 0; shot < count; shot++) await this.tap('Shutter');
    await this.tap('Done');
  }

  async addCollection(name = 'Shelf', template = 'Figure default') {
    await this.tap('Create');
    await this.fill({ 'Collection name': name });
    await this.control('radio', template).click();
    await this.tap('Create collection');
  }

  async openCollection(name = 'Shelf') {
    await this.tap(new RegExp(`^${name},`));
  }

  async startShelf(name, template) {
    await this.addCollection(name, template);
    await this.openCollection(name);
  }

  async save() {
    await this.tap('Save');
    await expect(this.button('Add a detail')).toBeHidden();
  }

  async addItem(values, condition) {
    await this.tap('Add item');
    await this.fill(values);
    if (condition) await this.control('checkbox', condition).click();
    await this.save();
  }

  async openItem(title) {
    await this.inReach(this.byTestId('item-row')).filter({ hasText: title }).click();
  }

  async upload(button, files) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(button);
    await (await chooser).setFiles(files);
  }

  async download(button) {
    const download = this.page.waitForEvent('download');
    await this.tap(button);
    return download;
  }

  async record(seconds = 1) {
    await expect(this.control('dialog', 'Voice note').getByRole('timer')).not.toHaveText(
      new RegExp(`0:0[0-${seconds - 1}]`),
    );
    await this.tap('Stop');
  }

  /** In the open field form. */
  async defineField(name, type, settings = {}) {
    await this.fill({ 'Field name': name });
    await this.tap(/^Type:/);
    await this.control('radio', type).click();
    await this.fill(settings);
    await this.tap('Add');
  }

  async addDetail(name, type, settings) {
    await this.tap('Add a detail', 'Something else');
    await this.defineField(name, type, settings);
  }

  async chooseView(view) {
    await this.tap(/^View: /);
    await this.control('radio', view).click();
  }

  async sortBy(field, direction) {
    await this.tap(/^Sort/);
    await this.control('radio', field).click();
    await this.control('radio', direction).click();
    await this.tap('Done');
  }

  /** In the order they stand on screen, which a recycling list's DOM does not follow. */
  titles() {
    return this.byTestId('item-title').evaluateAll((nodes) =>
      nodes
        .map((node) => ({ title: node.textContent, at: node.getBoundingClientRect() }))
        .sort((one, other) => one.at.top - other.at.top || one.at.left - other.at.left)
        .map(({ title }) => title),
    );
  }

  expectTitles(titles) {
    return expect.poll(() => this.titles()).toEqual(titles);
  }

  async drag(from, to) {
    const center = ({ x, y, width, height }) => [x + width / 2, y + height / 2];
    await this.page.evaluate(whenScrollingRests);
    // Unlike a move to its box, a hover waits until a row that was just added has settled.
    await from.hover();
    const end = center(await to.boundingBox());
    await this.page.mouse.down();
    // A drag begins only after a hold.
    await this.page.waitForTimeout(700);
    await this.page.mouse.move(...end, { steps: 15 });
    await this.page.waitForTimeout(400);
    await this.page.mouse.up();
  }

  async draw() {
    const { x, y } = await this.byTestId('sketch-surface').boundingBox();
    await this.page.mouse.move(x + 60, y + 80);
    await this.page.mouse.down();
    await this.page.mouse.move(x + 200, y + 260, { steps: 6 });
    await this.page.mouse.move(x + 280, y + 100, { steps: 6 });
    await this.page.mouse.up();
  }

  async setPin(pin) {
    await this.tap('Settings', 'Set PIN');
    await this.fill({ 'New PIN': pin, 'Repeat PIN': pin });
    await this.tap('Save PIN');
    await expect(this.button('Change PIN')).toBeVisible();
  }

  async enterPin(pin) {
    await this.fill({ PIN: pin });
    await this.tap('Unlock');
  }

  /** Resolves once a file in that folder of the browser's storage matches, or else once none does. */
  expectStored(folder, pattern, isThere = true) {
    const readAll = async (folder) => {
      const handle = await (await navigator.storage.getDirectory()).getDirectoryHandle(folder);
      const files = await Array.fromAsync(handle.values());
      return Promise.all(files.map(async (file) => (await file.getFile()).text()));
    };
    // A file that is being written cannot be read.
    return expect(async () => {
      const texts = await this.page.evaluate(readAll, folder);
      expect(texts.some((text) => pattern.test(text))).toBe(isThere);
    }).toPass({ timeout: 15_000 });
  }

  /** The stored media, by name, as latin1 text. */
  storedFiles() {
    return withStoredMedia(this.page, async () => {
      const files = {};
      for (const [name, blob] of (await window.storedMedia()).blobs)
        files[name] = new TextDecoder('latin1').decode(await blob.arrayBuffer());
      return files;
    });
  }

  expectFileCount(count) {
    return expect.poll(async () => Object.keys(await this.storedFiles()).length).toBe(count);
  }
}

module.exports = { Collector };
