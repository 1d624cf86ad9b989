import { posix } from 'node:path';
import type { RefusalReason } from '../refusals.ts';

/** Maps each reason to the pattern of the words that it applies to. */
type RefusalRules = Partial<Record<RefusalReason, RegExp>>;

/** `alternatives` are regular expressions, separated by white space, that each match a whole word. */
const compileWords = (alternatives: string): RegExp =>
  new RegExp(`^(?:${alternatives.trim().split(/\s+/).join('|')})$`);

export const INTERPRETERS = compileWords(`
  node nodejs tsx ts-node py (?:i?python|pypy|ruby|perl|php|lua)[0-9.]* rscript julia
  sh ash bash csh dash fish ksh tcsh zsh source [.]`);

/** Their operands are files, patterns or values, never a subcommand. */
export const PROGRAMS_WITHOUT_SUBCOMMANDS = compileWords(`
  pytest unittest mypy pyright pylint flake8 black isort jest vitest mocha ava tsc vue-tsc eslint
  oxlint prettier stylelint rspec rubocop phpunit ctest gofmt rustfmt shellcheck
  ls cat head tail wc grep rg find diff stat mkdir touch echo sleep pwd true`);

/** Each of their operands is a subcommand. */
export const TASK_RUNNERS = compileWords(`
  g?make just task rake gradlew? mvnw? sbt ant ninja gulp grunt invoke tox nox turbo run-[sp] npm-run-all`);

/** Subcommands that only select a group, such as `run` in `npm run build`. */
export const GROUP_SUBCOMMANDS = compileWords(`
  run run-script exec x task tool compose workspaces? pip mod env cache config
  container image volume network system pr issue repo release workflow db migrate`);

export const PROGRAM_REFUSALS: RefusalRules = {
  deletion: compileWords(`
    rm rmdir rimraf del unlink shred trash truncate dd mkfs(?:[.].+)? mv cp ln tee dropdb
    tar unzip gzip gunzip bzip2 xz`),
  privilege: compileWords(`
    sudo sudoedit su doas pkexec runas chmod chown chgrp chattr setfacl chroot nsenter u?mount
    kill pkill killall systemctl launchctl crontab shutdown reboot`),
  network: compileWords(`
    curl wget aria2c ssh scp sftp ftp rsync rclone nc ncat netcat socat telnet uvx pipx pnpx
    gh glab gcloud gsutil kubectl`),
  inlineCode: compileWords(`
    eval [gmn]?awk sed osascript pwsh powershell concurrently psql mysql sqlite3 redis-cli mongosh`),
  // Their input becomes arguments.
  argument: compileWords('xargs'),
};

/** These names are also ordinary arguments, so they count only in the position of the program. */
export const LEADING_PROGRAM_REFUSALS: RefusalRules = {
  deletion: compileWords('install patch rename rd erase remove-item'),
  network: compileWords('https? xh aws az mail sendmail'),
  history: compileWords('git-.+ hg jj svn'),
  inlineCode: compileWords('trap watch script parallel cmd ed ex n?vim? at let fc r'),
  environment: compileWords(`
    cd chdir pushd popd export declare typeset local readonly unset set setopt unsetopt shopt emulate
    alias unalias hash enable autoload zmodload builtin command exec noglob nocorrect repeat
    read readarray mapfile getopts printf? umask ulimit -`),
};

export const SUBCOMMAND_REFUSALS: RefusalRules = {
  deletion: compileWords(`
    rmi? remove delete destroy drop clean clear prune purge wipe uninstall down flush
    fresh rollback downgrade`),
  network: compileWords(`
    install add update upgrade sync get dlx create fetch pull push clone download upload
    (?:un)?publish deploy apply login`),
  history: compileWords('reset'),
  inlineCode: compileWords('eval repl shell'),
};

/** Matches option names, without their value. */
export const OPTION_REFUSALS: RefusalRules = {
  deletion: compileWords('--?(?:delete|remove|purge|prune)(?:-.+)? --basetemp'),
  network: compileWords('--(?:push|publish|deploy|upload)'),
  outsideProject: compileWords('--(?:global|system|location)'),
  argument: compileWords(`
    --?(?:.+-|tool|vet)?(?:exec|execute|execdir|eval|cmd|command|shell|program|editor|pager) -vettool
    --(?:script-s|node-o|config[.]).* --(?:require|import|(?:experimental-)?loader|pre|hostname-bin)`),
};

/** Further options of particular programs. Short options may be clustered, and long ones abbreviated. */
export const PROGRAM_OPTION_REFUSALS: [program: RegExp, rules: RefusalRules][] = [
  [/^find$/, { deletion: /^-f(?:print|ls)/, argument: /^-(?:ok|files0)/ }],
  [/^sort$/, { deletion: /^(?:-[a-zA-Z]*o|--o)/, argument: /^--co/ }],
  [/^fd(?:find)?$/, { argument: /^-[a-zA-Z]*[xX]/ }],
  [/^env$/, { argument: /^(?:-[a-z0]*S|--s)/ }],
  [/^uv$/, { network: /^--with/ }],
  [/^g?make$/, { inlineCode: /^(?:-[a-zA-Z]*E|--ev)/ }],
  [/^(?:node|tsx|bun)$/, { inlineCode: /^(?:-[ep]+|--print)$/ }],
  [/^(?:npm|npx|bunx)$/, { network: /^(?:-y|--yes|--package)$/, inlineCode: /^--call$/ }],
  [/^(?:go|cargo)$/, { argument: /^(?:--?(?:ld|gc|asm)flags|-Z.*|--config)$/ }],
  [
    /^git$/,
    { history: /^--am/, deletion: /^--ou/, argument: /^(?:--(?:op|ext-|no-v)|-[a-zA-Z]*O)/ },
  ],
];

/** Git has too many destructive subcommands and aliases to list, so these are the grantable ones. */
export const GIT_SUBCOMMANDS = compileWords(`
  status diff log show blame grep shortlog describe ls-files ls-tree rev-parse rev-list add commit`);

export function findRefusal(rules: RefusalRules, word: string): RefusalReason | undefined {
  return (Object.keys(rules) as RefusalReason[]).find((reason) => rules[reason]?.test(word));
}

/** `/usr/bin/RM`, `rm.exe` and `rimraf@6` name the same programs as `rm` and `rimraf`. */
export function getProgramName(word: string): string {
  return posix
    .basename(word)
    .toLowerCase()
    .replace(/\.(?:exe|cmd|bat)$|(?<=.)@.*/, '');
}
