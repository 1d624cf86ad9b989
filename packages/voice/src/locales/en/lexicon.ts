import { COMMANDS } from './command-table.ts';
import { IMPERATIVE_VERBS, QUESTION_WORDS } from './request-words.ts';

/** How recognizers write `term`. A form that is also prose counts only in a context. */
export interface MisheardTerm {
  term: string;
  forms: readonly string[];
  /** Regular expressions for the text before and after the form. One context must match. */
  contexts?: readonly { before?: string; after?: string }[];
}

/** Products. A hyphen marks where recognizers split a name whose parts are no English phrase. */
const PRODUCT_NAMES = `Android Angular Ansible Apache Astro Axios Babel Bash Bazel Bit-bucket Cargo
  Celery Chrome Chromium Clippy Cloud-flare CMake Cypress Datadog Debian Deno Django
  Docker Docker-file Drizzle Dynamo-DB Elastic-search Electron ES-Lint Expo Express Fastify Figma
  Fire-base Firefox Flask Flutter Git-Hub Git-Lab Gradle Grafana Graph-QL Helm Heroku
  Homebrew Java Java-Script Jenkins Jest Jira Jupyter Kafka Kotlin Kubernetes Laravel Linux Lodash
  Makefile Markdown Maven Mocha Mongo-DB MySQL Netlify Nginx Node Num-Py Nuxt OAuth OpenAPI pandas
  Playwright Postgres Postgre-SQL Prettier Prisma Prometheus Puppeteer Pydantic py-test Python
  Py-Torch Rails React README Redis Redux Rollup Ruby Ruff Rust Selenium Sentry SQLite Storybook
  Stripe Supabase Svelte Swift Tailwind Terraform TypeScript Ubuntu Vercel Vite Vitest Vue
  Web-Assembly Web-pack Web-Socket Xcode Yarn Zod Zustand my-py`;

/** Recognizers also write these letter by letter. */
const ABBREVIATIONS = `API AWS CDN CI CLI CPU CSRF CSS CSV DNS gRPC HTML HTTP HTTPS IDE iOS JSX JWT
  LLM MCP npm npx ORM PDF PHP PNG pnpm PR SDK SQL SSH SSL SVG TCP TLS TSX UI URL UTC UUID XML XSS`;

/** Words that are much more frequent in programming than in the speech that models learn from. */
const JARGON = `args array async auth await backend backoff benchmark boolean branch bundler cache
  callback changelog codebase commit commits compiler config conflicts const constructor
  CORS coverage cron curl deadlock debounce debug debugger dedupe dependencies dependency deploy
  deprecated deserialize dev diff directory docs doc-string endpoint endpoints enum env exports fixture
  fixtures flaky formatter frontend function getter git git-ignore glob grep handler hash hook hotfix
  idempotent import imports indentation init inline integer iterator JSON kubectl lambda latency lint
  linter localhost lockfile logger login logs lookup memoize merge metadata middle-ware migration
  mock mocks module mono-repo mutex namespace null nullable pagination param params parse parser
  payload pip plugin polling polyfill props proxy query queue rebase recursion reducer refactor regex
  repo repository resolver revert rollback router runtime schema script serialize setter snapshot
  squash staged staging stash stderr stdin stdout struct stub sub-module sudo suite symlink syntax
  tests throws timeout timestamp TOML ts-config tuple typecheck typo undefined unstaged upstream
  validator viewport web-hook whitespace workflow worktree wrapper YAML`;

const COLLOCATIONS = `code review, dark mode, dead code, edge case, environment variable, error handling,
  feature flag, force push, key error, main branch, memory leak, merge conflict, null check,
  pull request, race condition, rate limit, return type, stack trace, status code, syntax error,
  test case, type check, type error, type errors, unit test, unit tests`;

const GIT_SUBCOMMANDS = `add blame branch checkout clone commit diff fetch log merge pull push reset
  restore revert show stash status switch tag`.split(/\s+/);
const GIT_SUBCOMMAND = `(?:${GIT_SUBCOMMANDS.join('|')}|check out)\\b`;
const DETERMINER = '\\b(?:a|an|the|this|valid|invalid|raw|parse) ';
const TOOL_POSITION = '\\b(?:use|using|install|with|(?:switch|migrate) to) ';

export const MISHEARD_TERMS: readonly MisheardTerm[] = [
  {
    term: 'git',
    forms: ['get'],
    contexts: [
      { after: ' (?:rebase|bisect|reflog|init|cherry[ -]pick|stash pop)\\b' },
      { after: ` ${GIT_SUBCOMMAND} (?:origin\\b|dash\\b|-)` },
      { before: '\\b(?:run|ran|running|execute|do a|output of) ', after: ` ${GIT_SUBCOMMAND}` },
      // "Get status updates from the server" is prose.
      {
        before: '(?:^|[.,!?] |\\bthen )',
        after: ` ${GIT_SUBCOMMAND}(?:$|[.,!?]| (?:and|then|again|first|please)\\b)`,
      },
    ],
  },
  { term: 'GitHub', forms: ['get hub'] },
  { term: '.gitignore', forms: ['dot get ignore', 'dot git ignore', 'dot gitignore'] },
  { term: '.env', forms: ['dot env'], contexts: [{ before: '\\b(?:a|the|my|our|in|to|from) ' }] },
  { term: 'gitignore', forms: ['get ignore'] },
  {
    term: 'JSON',
    forms: ['jason'],
    contexts: [
      { before: DETERMINER, after: '(?:$|[.,!?]| (?:file|data|object|output|format|string)s?\\b)' },
      { after: ' (?:response|payload|schema|body|parser|array|web token)s?\\b' },
      { before: '\\b(?:return|print|output|save|store|export|serialize) (?:\\w+ ){1,3}as ' },
    ],
  },
  {
    term: 'CORS',
    forms: ['cores', 'corps', 'course'],
    contexts: [{ before: DETERMINER, after: ' (?:error|errors|preflight)\\b' }],
  },
  {
    term: 'auth',
    forms: ['off', 'oth'],
    contexts: [{ before: '\\bthe ', after: ' (?:middleware|token|header)\\b' }],
  },
  {
    term: 'cache',
    forms: ['cash'],
    contexts: [
      { after: ' (?:invalidation|misses|the results?|the responses?)\\b' },
      {
        before: '\\b(?:clear|invalidate|flush|purge) the ',
        after: '(?:$|[.,!?]| (?:and|after|before|when)\\b)',
      },
    ],
  },
  { term: 'sudo', forms: ['pseudo'], contexts: [{ after: ' (?:apt|npm|rm|systemctl)\\b' }] },
  {
    term: 'SQL',
    forms: ['sequel'],
    contexts: [{ after: ' (?:query|queries|injection|database)\\b' }],
  },
  { term: 'async', forms: ['a sink', 'a sync'], contexts: [{ after: ',? (?:and )?await\\b' }] },
  { term: 'async await', forms: ['a sink a weight', 'a sink a wait', 'async a weight'] },
  { term: 'Dockerfile', forms: ['doctor file'], contexts: [{ before: DETERMINER }] },
  { term: 'localhost', forms: ['local host'], contexts: [{ after: '(?! of\\b)' }] },
  { term: 'MySQL', forms: ['my sequel'], contexts: [{ before: TOOL_POSITION }] },
  { term: 'Next.js', forms: ['next j s', 'next js'] },
  {
    term: 'Redis',
    forms: ['red is'],
    contexts: [{ before: '\\b(?:use|using|install) ', after: ' (?:for|as|to|instead)\\b' }],
  },
  { term: 'Tailwind', forms: ['tail wind'], contexts: [{ before: TOOL_POSITION }] },
  { term: 'TypeScript', forms: ['type script'], contexts: [{ after: '(?! (?:name|path)s?\\b)' }] },
  { term: 'ESLint', forms: ['e s lint'] },
  {
    term: 'kubectl',
    forms: ['cube control', 'cube cuddle', 'cube ctl'],
    contexts: [{ after: ' (?:apply|get|logs|describe|delete)\\b' }, { before: '\\b(?:run|with) ' }],
  },
  { term: 'mypy', forms: ['my pie', 'my pi'], contexts: [{ before: '\\b(?:run|ran|running) ' }] },
  { term: 'Nginx', forms: ['engine x'] },
  { term: 'NumPy', forms: ['numb pie', 'num pie', 'num pi'] },
  { term: 'OAuth', forms: ['o auth', 'oh auth'] },
  { term: 'Postgres', forms: ['post gress', 'post gres', 'postgress'] },
  { term: 'pytest', forms: ['pie test', 'pi test'] },
  { term: 'pytest', forms: ['by test'], contexts: [{ before: '^run ' }] },
  { term: 'PyTorch', forms: ['pie torch', 'pi torch'] },
  { term: 'README', forms: ['read me'], contexts: [{ before: '\\b(?:a|the|our) ' }] },
  { term: 'regex', forms: ['reg ex', 'reg x', 'rejex'] },
  {
    term: 'SQLite',
    forms: ['sequel light', 'sequel lite', 'sql light', 'sql lite', 'sq lite', 'sq light'],
  },
  { term: 'stderr', forms: ['std err'] },
  { term: 'stdout', forms: ['std out'] },
  {
    term: 'useEffect',
    forms: ['use effect'],
    contexts: [{ before: '\\b(?:a|the) ' }, { after: ' hook\\b' }],
  },
  {
    term: 'useState',
    forms: ['use state'],
    contexts: [{ before: '\\b(?:a|the) ' }, { after: ' hook\\b' }],
  },
  { term: 'Vitest', forms: ['v test', 'v-test', 'vi test', 'vee test'] },
  { term: 'YAML', forms: ['yamel', 'yammel', 'yammal', 'yam all'] },
];

const MARKED_TERMS = `${PRODUCT_NAMES} ${JARGON}`.split(/\s+/);

/** The parts into which recognizers split a term: `['Type', 'Script']`, `['n', 'p', 'm']`. */
export const SPLIT_TERMS: readonly string[][] = [
  ...MARKED_TERMS.filter((term) => term.includes('-')).map((term) => term.split('-')),
  ...ABBREVIATIONS.split(/\s+/).map((abbreviation) => abbreviation.split('')),
];

/** What a recognizer should prefer to other phrases of a similar sound. */
export const DEVELOPER_PHRASES: readonly string[] = [
  ...MARKED_TERMS.flatMap((term) => [term.replace('-', ''), term.replace('-', ' ')]),
  ...ABBREVIATIONS.split(/\s+/),
  // The commands that take an argument, which cannot be expected as whole phrases.
  ...COMMANDS.flatMap(({ phrase }) => /^.+(?= [A-Z]+$)/.exec(phrase) ?? []),
  ...GIT_SUBCOMMANDS.map((subcommand) => `get ${subcommand}`),
  ...COLLOCATIONS.split(/,\s+/),
  ...MISHEARD_TERMS.flatMap(({ term, forms, contexts }) => [term, ...(contexts ? [] : forms)]),
];

/** The usual first words of a request, in lower case. */
export const OPENING_WORDS: ReadonlySet<string> = new Set([...IMPERATIVE_VERBS, ...QUESTION_WORDS]);
