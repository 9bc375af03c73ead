export interface SafekeepingItemRow {
  id: string;
  studentId: string;
  description: string;
  photoUrl: string | null;
  status: 'held' | 'returned';
  receivedBy: string;
  receivedAt: string;
  returnedBy: string | null;
  returnedAt: string | null;
}

export interface SafekeepingTables {
  safekeepingItems: SafekeepingItemRow;
}
