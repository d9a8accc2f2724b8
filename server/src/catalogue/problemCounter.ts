export const MAX_PLACES = 200;

export interface Problem<Place = number> {
  cause: string;
  count: number;
  /** The first line numbers or file names. */
  places: Place[];
}

/** Counts problems by cause, in bounded memory. */
export class ProblemCounter<Place = number> {
  private readonly byCause = new Map<string, Problem<Place>>();

  add(cause: string, place: Place): void {
    const problem = this.byCause.get(cause) ?? { cause, count: 0, places: [] };
    this.byCause.set(cause, problem);
    if (++problem.count <= MAX_PLACES) problem.places.push(place);
  }

  get problems(): Problem<Place>[] {
    return [...this.byCause.values()];
  }
}
