import {format} from 'node:util';

const loggedErrors = [];

// A test that expects an error replaces this function with `jest.spyOn`.
console.error = (...values) => {
  loggedErrors.push(new Error(`console.error: ${format(...values)}`));
};

// Thrown here, because the code under test could catch an error from the call.
afterEach(() => {
  const [firstError] = loggedErrors.splice(0);
  if (firstError) {
    throw firstError;
  }
});
