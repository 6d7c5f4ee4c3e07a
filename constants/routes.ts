type InCollection = { collectionId: string };

export type Routes = {
  Collections: undefined;
  Collection: InCollection;
  ItemDetail: InCollection & { itemId: string; isCopy?: boolean };
  ItemEditor: InCollection & { itemId?: string };
  Template: InCollection;
  Map: InCollection;
  Export: InCollection;
  Settings: undefined;
};
