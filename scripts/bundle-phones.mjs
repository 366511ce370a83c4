// Makes the release bundle of each phone platform and compiles it to Hermes
// bytecode, as Gradle and Xcode do. This catches imports that only a browser
// accepts. Leaves the files and their sizes in app/build.
import {execFile} from 'node:child_process';
import {mkdirSync, readFileSync, statSync, writeFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {dirname, join, resolve} from 'node:path';
import {promisify} from 'node:util';

const MAX_MEGABYTES = 5.5;
const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const run = promisify(execFile);
const require = createRequire(resolve('app/package.json'));
const inPackage = (name, ...path) =>
  join(dirname(require.resolve(`${name}/package.json`)), ...path);

/** The packages that bring the most source text into a bundle. */
function largestPackages(mapPath) {
  const {sources, sourcesContent} = JSON.parse(readFileSync(mapPath, 'utf8'));
  const bytes = new Map();
  sources.forEach((source, index) => {
    const name =
      /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? 'ours';
    bytes.set(name, (bytes.get(name) ?? 0) + sourcesContent[index].length);
  });
  return [...bytes]
    .sort(([, a], [, b]) => b - a)
    .slice(0, 10)
    .map(([name, size]) => `${name} ${Math.round(size / 1000)} kB`);
}

async function compile(platform) {
  const script = resolve(`app/build/${platform}.bundle`);
  const bytecode = resolve(`app/build/${platform}.hbc`);
  await run(
    process.execPath,
    [
      ...[
        inPackage('react-native', 'cli.js'),
        'bundle',
        '--platform',
        platform,
      ],
      ...['--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'],
      ...['--bundle-output', script, '--sourcemap-output', `${script}.map`],
    ],
    {cwd: 'app'},
  );
  await run(
    inPackage('hermes-compiler', 'hermesc', HERMESC[process.platform]),
    [
      ...['-w', '-O', '-emit-binary', '-output-source-map'],
      ...['-out', bytecode, script],
    ],
  );

  const megabytes = statSync(bytecode).size / 1e6;
  console.log(
    `${platform}: ${megabytes.toFixed(2)} MB of bytecode, of at most ${MAX_MEGABYTES}`,
  );
  if (megabytes > MAX_MEGABYTES) {
    console.error(
      `Largest sources: ${largestPackages(`${script}.map`).join(', ')}`,
    );
    process.exitCode = 1;
  }
  return {platform, megabytes, atMost: MAX_MEGABYTES};
}

mkdirSync('app/build', {recursive: true});
const sizes = await Promise.all(['android', 'ios'].map(compile));
writeFileSync('app/build/sizes.json', JSON.stringify(sizes));
