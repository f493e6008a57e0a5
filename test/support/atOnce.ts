/** Makes the call that many times, without waiting in between. It is given the index. */
export function atOnce(count, call) {
  return Promise.all(Array.from({ length: count }, (_, index) => call(index)));
}
