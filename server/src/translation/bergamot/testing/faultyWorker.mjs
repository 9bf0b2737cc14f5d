/** Stands in for the Bergamot worker. The first sentence names its fault. */
export default function runTask({ sentences }) {
  const [fault] = sentences;
  if (fault === 'exit') process.exit(1);
  if (fault === 'hang')
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  if (fault === 'empty') return [''];
  if (fault === 'loop') return ['again '.repeat(20)];
  return sentences.map(sentence => sentence.toUpperCase());
}
