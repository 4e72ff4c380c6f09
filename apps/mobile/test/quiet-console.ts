// An error or a warning in the console fails the test that caused it.
let complaints = [];
for (const level of ['error', 'warn']) console[level] = (...words) => complaints.push(words);

afterEach(() => {
  const heard = complaints;
  complaints = [];
  expect(heard).toEqual([]);
});
