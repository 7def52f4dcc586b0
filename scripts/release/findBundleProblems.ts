import { PROJECT_ID } from '../../dev/backend/emulatorSettings';
import { TEST_LOGIN_EMAIL } from '../../dev/backend/seedDatabase';
import { SECRET_MARKER } from './releaseEnvironment';

export interface Bundle {
  /** The bundled files, relative to the repository root. */
  sourcePaths: string[];
  /** The bundle as it ships. Hermes bytecode stores ASCII strings as they are. */
  contents: Buffer;
}

const STAND_IN_PATH =
  /^\/?(dev|test|bench)\/|\.test\.tsx?$|node_modules\/(tercet-dev|expo-dev-client)\//;

const FORBIDDEN_TEXTS = {
  'the test login': TEST_LOGIN_EMAIL,
  'the emulator project id': PROJECT_ID,
  'a secret from the build environment': SECRET_MARKER,
};

const SECRET_PATTERNS = {
  'an OpenAI or Anthropic API key': /sk-(proj|svcacct|ant-api\d\d)-[\w-]{32}/,
  'a Google API key': /AIzaSy[\w-]{33}/,
  'a private key': /-----BEGIN [A-Z ]*PRIVATE KEY-----(\s|\\n)+[A-Za-z0-9+/]{40}/,
};

/** Describes each stand-in, test login and secret in a production bundle, without quoting a secret. */
export function findBundleProblems({ sourcePaths, contents }: Bundle): string[] {
  const text = contents.toString('latin1');
  const findings = [
    ...sourcePaths.filter((sourcePath) => STAND_IN_PATH.test(sourcePath)),
    ...Object.entries(FORBIDDEN_TEXTS).flatMap(([name, value]) =>
      text.includes(value) ? name : [],
    ),
    ...Object.entries(SECRET_PATTERNS).flatMap(([name, pattern]) =>
      pattern.test(text) ? name : [],
    ),
  ];
  return findings.map((finding) => `bundle contains ${finding}`);
}
