/** An expected failure, whose message is fit to show. `fields` puts messages beside a form's fields. */
export class Refusal extends Error {
  constructor(message, details) {
    super(message);
    Object.assign(this, details);
  }
}

export const refuseField = (name, message) => new Refusal(message, { fields: { [name]: message } });

/** For a background call whose failure changes nothing: gives null instead of a Refusal. */
export const unlessRefused = (promise) =>
  promise.catch((error) => {
    if (error instanceof Refusal) return null;
    throw error;
  });
