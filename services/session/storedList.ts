import type { KeyValueStore } from "@/services/device/keyValueStores/types";

/** A JSON array under one key. */
export class StoredList<Item> {
  constructor(private readonly key: string) {}

  async loadItems(store: KeyValueStore): Promise<Item[]> {
    return JSON.parse((await store.getItem(this.key)) ?? "[]");
  }

  async addItem(store: KeyValueStore, item: Item): Promise<void> {
    await this.saveItems(store, [...(await this.loadItems(store)), item]);
  }

  async removeItems(
    store: KeyValueStore,
    predicate: (item: Item) => boolean,
  ): Promise<void> {
    const items = await this.loadItems(store);
    await this.saveItems(
      store,
      items.filter((item) => !predicate(item)),
    );
  }

  saveItems(store: KeyValueStore, items: Item[]): Promise<void> {
    return items.length > 0
      ? store.setItem(this.key, JSON.stringify(items))
      : store.removeItem(this.key);
  }
}
