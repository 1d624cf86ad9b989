import { NETWORK_PHRASES, SEQUENCE_PHRASES } from '../../locales/en/readout/commands.ts';
import { parseArguments, type Describer } from './invocation.ts';
import { formatUrl } from './operands.ts';

/** The names of an HTTP client's options that take a value, by purpose. */
interface ClientOptions {
  output: string;
  method: string;
  /** A value of the form `@path` or `field=@path` sends that file. */
  data: string;
  uploadedFile: string;
  other: string;
}

function createClientDescriber(options: ClientOptions): Describer {
  const { output, method, data, uploadedFile } = options;
  return ({ args, formatPath }) => {
    const { operands, hasOption, getValues } = parseArguments(
      // This option of curl is no abbreviation of `--header`.
      args.filter((argument) => argument !== '--head'),
      Object.values(options).join(' '),
    );
    if (operands.length === 0) return undefined;
    const urls = operands.map(formatUrl);
    const methodName = getValues(method).at(-1) ?? 'GET';
    const sentPaths = [
      ...getValues(data).flatMap((value) => /^(?:[\w-]+=?)?[@<]([^;]+)/.exec(value)?.[1] ?? []),
      ...getValues(uploadedFile),
    ].map(formatPath);

    function describeRequest(): string {
      if (methodName !== 'GET') return NETWORK_PHRASES.request(methodName, sentPaths, urls);
      return hasOption(`${data} ${uploadedFile}`)
        ? NETWORK_PHRASES.upload(sentPaths, urls)
        : NETWORK_PHRASES.download(urls);
    }

    return getValues(output)
      .filter((path) => path !== '-' && path !== '/dev/null')
      .reduce(
        (clause, path) => SEQUENCE_PHRASES.write(clause, formatPath(path)),
        describeRequest(),
      );
  };
}

export const NETWORK_DESCRIBERS: Record<string, Describer> = {
  curl: createClientDescriber({
    output: '-o --output --output-dir -c --cookie-jar -D --dump-header',
    method: '-X --request',
    data: '-d --data --data-raw --data-binary --data-urlencode --json -F --form',
    uploadedFile: '-T --upload-file',
    other:
      '-H --header -u --user -A --user-agent -b --cookie -e -m --max-time --connect-timeout --retry -w --write-out',
  }),
  wget: createClientDescriber({
    output: '-O --output-document -P --directory-prefix -o --output-file',
    method: '--method',
    data: '--post-data --body-data',
    uploadedFile: '--post-file --body-file',
    other: '--header --user --password -U --user-agent -t --tries -T --timeout',
  }),
};
