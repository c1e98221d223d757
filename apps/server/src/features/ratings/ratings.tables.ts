export interface RatingRow {
  id: string;
  deal_id: string;
  rater_id: string;
  rated_id: string;
  stars: number;
  comment: string;
  created_at: Date;
}

declare module '../../platform/db/database.ts' {
  interface Tables {
    ratings: RatingRow;
  }
}
