const { require: requireTypeScript } = require('tsx/cjs/api');
const { testEnvironment } = require('jest-expo/jest-preset');

/** The phone's sandbox, with the real API running beside it in plain Node and handed in as `outside`. */
module.exports = class ServerEnvironment extends require(testEnvironment) {
  async setup() {
    await super.setup();
    // The app is never shut down, so its timers must not keep Jest running.
    this.global.setTimeout = (...timer) => setTimeout(...timer).unref();
    this.global.setInterval = (...timer) => setInterval(...timer).unref();

    const load = (name) => requireTypeScript(`../../support/${name}.ts`, __filename);
    const server = (this.server = await load('server').startServer({ readsPlates: false }));
    const { createStand } = load('stand');
    this.global.outside = {
      server,
      createStand: () => createStand(server),
      makePhoto: load('photos').makePhoto,
      payments: load('payments'),
      statementOf: load('bank-statement').statementOf,
      workbookOf: load('workbooks').workbookOf,
      sheetsOf: load('exports').sheetsOf,
      readQrInSvg: load('read-qr').readQrInSvg,
      fetch,
      FormData,
    };
  }

  async teardown() {
    await super.teardown();
    await this.server?.stop();
  }
};
