export interface PhotosTable {
  id: string;
  owner_id: string;
  width: number;
  height: number;
  created_at: Date;
  sweep_at: Date | null;
}

declare module '../../platform/db/database.ts' {
  interface Tables {
    photos: PhotosTable;
  }
}
