import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createSentenceStream, getReadoutSentences } from './sentence-stream.ts';

const EXAMPLES = [
  ['Done. All tests pass! Anything else?', ['Done.', 'All tests pass!', 'Anything else?']],
  ['Pi is 3.14, e.g. in parser.spec.ts. Next.', ['Pi is 3.14, e.g. in parser.spec.ts.', 'Next.']],
  ['Use a tool, i.e. Vitest vs. Jest.', ['Use a tool, i.e. Vitest vs. Jest.']],
  ['Lint, test, etc. are green, etc. Ship it.', ['Lint, test, etc. are green, etc.', 'Ship it.']],
  ['Wait... it works... Good.', ['Wait... it works...', 'Good.']],
  [
    'It prints "Done." and exits. It said "no." Why?',
    ['It prints "Done." and exits.', 'It said "no."', 'Why?'],
  ],
  [
    'Run `git add . && echo ok. Yes` now. Then push.',
    ['Run git add . && echo ok. Yes now.', 'Then push.'],
  ],
  ['Use a ? b : c or a ?? b.', ['Use a ? b : c or a ?? b.']],
  ['It calls run(). then it stops.', ['It calls run().', 'then it stops.']],
  ['I fixed `parse`. `format` is next.', ['I fixed parse.', 'format is next.']],
  [
    '**Done. Really done.** Next ~~old~~ _step_.',
    ['Done.', 'Really done.', 'Next (crossed out: old) step.'],
  ],
  [
    'Keep <div>, Array<string>, snake_case and __init__.py.',
    ['Keep <div>, Array<string>, snake_case and __init__.py.'],
  ],
  [
    'Match src/**/*.ts and *.js, or 2*3*4 in <svg:rect>.',
    ['Match src/**/*.ts and *.js, or 2*3*4 in <svg:rect>.'],
  ],
  ['Pass *args along. It works.', ['Pass *args along.', 'It works.']],
  ['A sentence that is\nwrapped. Another.', ['A sentence that is wrapped.', 'Another.']],
  ['One.\r\n\r\nTwo\r\n', ['One.', 'Two']],
  [
    '## 1. Summary\nIt works\n\n---\n> A quote that\n> continues',
    ['1. Summary', 'It works', 'A quote that continues'],
  ],
  [
    'Steps:\n1. Install it\n2. Run it. Wait\n    - [x] nested\n\n    More text.',
    ['Steps:', 'Install it', 'Run it.', 'Wait', 'Done: nested', 'More text.'],
  ],
  ['**1. Install** it first.', ['1. Install it first.']],
  [
    'Keep <a title="A. B"> and <!-- C. D -->. OK.',
    ['Keep <a title="A. B"> and <!-- C. D -->.', 'OK.'],
  ],
  ['Title\n=====\nSee www.example.com/a.', ['Title', 'See a link to example.com.']],
  ['42.', ['42.']],
  [
    'See [the guide. Now](https://a.example/x) or https://www.example.com/a_b?c=1.',
    ['See the guide.', 'Now or a link to example.com.'],
  ],
  [
    'Open `http://localhost:3000/admin`. ![The page](a.png)',
    ['Open a link to localhost.', 'Image: The page'],
  ],
  [
    'Here:\n```ts\nconst a = 1. b | c;\n\nrun();\n```\nDone.',
    ['Here:', 'TypeScript code, 3 lines', 'Done.'],
  ],
  ['````md\n```js\na\n```\n````', ['Markdown code, 3 lines']],
  ['1. Run:\n   ```bash\n   npm test\n   ```\n2. Done', ['Run:', 'Shell code, 1 line', 'Done']],
  ['```\nunclosed\n', ['Code, 1 line']],
  ['Code:\n\n    a. b\n    c\n\nDone.', ['Code:', 'Code, 2 lines', 'Done.']],
  [
    'Results:\nName | Time\n--- | ---\na. | 1\n\nDone.',
    ['Results:', 'Table, 1 row, 2 columns', 'Done.'],
  ],
  ['Run cat a | wc. Then stop.\nOK.', ['Run cat a | wc.', 'Then stop.', 'OK.']],
  [
    'See [the **docs**][1] and [RFC][].\n\n[1]: https://example.com/a "Docs"\n[RFC]: <./rfc.md>',
    ['See the docs and RFC.'],
  ],
  [
    'Use grid[row][column], [a-z][0-9] or `[key][id]`.',
    ['Use grid[row][column], [a-z][0-9] or [key][id].'],
  ],
  ['[ERROR]: timeout', ['[ERROR]: timeout']],
  ['It is slow[^1].\n\n[^1]: On Linux.', ['It is slow.', 'On Linux.']],
  ['> [!WARNING]\n> It deletes data.', ['WARNING: It deletes data.']],
  ['**Root cause**\nThe parser drops it.', ['Root cause', 'The parser drops it.']],
  ['Use postgres://admin:secret@db.example/shop.', ['Use a link to db.example.']],
  [
    'If __DEV__, pass w*h*d to f(*args) and g(*args).',
    ['If __DEV__, pass w*h*d to f(*args) and g(*args).'],
  ],
  ['- ✅ lexer\n- ❌ parser', ['lexer', '(cross mark) parser']],
  ['✅ Tests pass. 🎉', ['Tests pass.']],
  ['测试通过。下一步？好', ['测试通过。', '下一步？', '好']],
  ['काम हो गया। आगे क्या? ठीक', ['काम हो गया।', 'आगे क्या?', 'ठीक']],
  ['هل نجح؟ یہ ٹھیک ہے۔ نعم', ['هل نجح؟', 'یہ ٹھیک ہے۔', 'نعم']],
  [
    'Պատրաստ է։ ጨርሻለሁ። ပြီးပြီ။រួចហើយ។ Γιατί; Ναι',
    ['Պատրաստ է։', 'ጨርሻለሁ።', 'ပြီးပြီ။', 'រួចហើយ។', 'Γιατί;', 'Ναι'],
  ],
  ['"완료." 다음 단계', ['"완료."', '다음 단계']],
  [`${'ทดสอบผ่าน'.repeat(5)} ต่อไป ครับ`, ['ทดสอบผ่าน'.repeat(5), 'ต่อไป ครับ']],
  ['- [x] Fix it\n- [ ] Run it', ['Done: Fix it', 'To do: Run it']],
  ['~~Use A1. Or B1.~~ Use C1.', ['(crossed out: Use A1.) (crossed out: Or B1.)', 'Use C1.']],
  [
    'See 3f786850e387550fdab836ed7e6dc881de23001b, not 12345678901234.',
    ['See 3f78685, not 12345678901234.'],
  ],
  ['Job 123e4567-e89b-12d3-a456-426614174000 ended.', ['Job 123e456 ended.']],
  ['I edited `../src/[id]/a.ts:12` and /app/.env.', ['I edited a.ts:12 and dot env.']],
  ['I moved src/a/index.ts to src/b/index.ts.', ['I moved a slash index.ts to b slash index.ts.']],
  [
    'Use React/Next.js and/or a.ts/b.ts at /api/users, 1/2.5 of it.',
    ['Use React/Next.js and/or a.ts/b.ts at /api/users, 1/2.5 of it.'],
  ],
  [`The key is ${'aB3'.repeat(100)} now.`, ['The key is a long value now.']],
  ['', []],
];

describe('getReadoutSentences', () => {
  test.each(EXAMPLES)('reads %j', (markdown, expected) => {
    expect(getReadoutSentences(markdown)).toEqual(expected);
  });

  test('strips emphasis and retains every tag verbatim', () => {
    const text =
      '<Button> in <Suspense/>, return Promise<string>, keep <!-- note --> and check a < b';
    expect(getReadoutSentences(`**Wrap** ${text}`)).toEqual([`Wrap ${text}`]);
  });

  test('describes a wide table and a long code line', () => {
    const createRow = (cell) => `|${` ${cell} |`.repeat(8)}\n`;
    const table = ['No.', '---', 'Yes. Sure', 'b'].map(createRow).join('');
    expect(getReadoutSentences(`${table}\n\`\`\`js\n  ${'x = 1. '.repeat(43)}\n\`\`\``)).toEqual([
      'Table, 2 rows, 8 columns',
      'JavaScript code, 1 line',
    ]);
  });

  test('cuts text without punctuation into bounded sentences and loses no word', () => {
    const text = 'word '.repeat(20_000).trim();
    const sentences = getReadoutSentences(text);
    expect(sentences.join(' ')).toBe(text);
    expect(Math.max(...sentences.map((sentence) => sentence.length))).toBeLessThan(510);
  });
});

describe('createSentenceStream', () => {
  test('emits a sentence with the whitespace that follows it', () => {
    const stream = createSentenceStream();
    expect(stream.write('- I edited __init__.py and parser.')).toEqual([]);
    expect(stream.write('ts.')).toEqual([]);
    expect(stream.write(' ')).toEqual(['I edited __init__.py and parser.ts.']);
    expect(stream.write('It **works.** And')).toEqual(['It works.']);
    expect(stream.end()).toEqual(['And']);
  });

  test('gives the same sentences for any chunking', async () => {
    const fragment = fc.oneof(
      fc.constantFrom(...EXAMPLES.map(([markdown]) => markdown)),
      fc.constantFrom('\n', '\r\n', '\n\n', ' ', '. ', '**', '`', '```', '|', '[', '- ', '    '),
      fc.string({ unit: 'grapheme', maxLength: 6 }),
    );
    const chunkLengths = fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 1 });
    await fc.assert(
      fc.property(fc.array(fragment, { maxLength: 20 }), chunkLengths, (fragments, lengths) => {
        const markdown = fragments.join('');
        const stream = createSentenceStream();
        const sentences = [];
        for (let offset = 0, index = 0; offset < markdown.length; index++) {
          const end = offset + lengths[index % lengths.length];
          sentences.push(...stream.write(markdown.slice(offset, end)));
          offset = end;
        }
        expect([...sentences, ...stream.end()]).toEqual(getReadoutSentences(markdown));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
