/** Returns a function that runs tasks one at a time, in order. A failed task stops no other. */
export function createQueue() {
  let last = Promise.resolve();
  return (task) => (last = last.then(task, task));
}
