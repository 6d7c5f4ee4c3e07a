type InCollection = { collectionId: string };

export type Routes = {
  Collections: undefined;
  Collection: InCollection;
  ItemDetail: InCollection & { itemId: string; isCopy?: boolean };
  ItemEditor: InCollection & {
    itemId?: string;
    /** The field to open at. */
    fieldId?: string;
    /** What a new item's title starts as. */
    title?: string;
    /** What a new item's barcode starts as. */
    barcode?: string;
    /** A stored item, such as a checklist's, that says which figure a new item is. */
    entryId?: string;
    /** The name of the collection that the item has just been moved from. */
    movedFrom?: string;
  };
  History: InCollection & { itemId: string };
  RecentChanges: InCollection;
  Template: InCollection;
  Map: InCollection;
  Totals: InCollection;
  Export: InCollection & { isOfSelection?: boolean };
  /** Without a collection, the spreadsheet becomes a new one. */
  Import: Partial<InCollection>;
  Settings: undefined;
};
