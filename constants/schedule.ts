/** Says when something is next due. Part of the tracker's record. */
export interface Schedule {
  id: string;
}
