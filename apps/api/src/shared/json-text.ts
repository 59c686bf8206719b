/** A reply's data that is already JSON, and goes into the envelope without being parsed and written again. */
export class JsonText {
  constructor(readonly text: string) {}
}
