import { TestEnvironment } from 'jest-environment-node';

/** Runs a test file on a device in Nepal. A test's own `process.env` is a copy, which cannot set the zone. */
export default class KathmanduEnvironment extends TestEnvironment {
  override customExportConditions = ['require', 'react-native'];
  private readonly originalTimeZone = process.env.TZ;

  override async setup() {
    process.env.TZ = 'Asia/Kathmandu';
    await super.setup();
  }

  override async teardown() {
    await super.teardown();
    process.env.TZ = this.originalTimeZone;
  }
}
