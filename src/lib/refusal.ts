/** An action that Pipit declines. Its message names the cause and is shown to the parent as it is. */
export class Refusal extends Error {
  override name = 'Refusal';
}
