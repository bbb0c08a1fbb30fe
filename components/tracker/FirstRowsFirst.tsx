import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { Ref } from "react";
import { useHasPainted } from "@/hooks/useHasPainted";

interface Props<Item> extends FlashListProps<Item> {
  /** How many rows the first frame has. */
  inSight: number;
  ref: Ref<FlashListRef<Item>>;
}

/** FlashList by itself draws two screens of rows before it shows any. */
export function FirstRowsFirst<Item>({ inSight, ...list }: Props<Item>) {
  if (useHasPainted()) return <FlashList {...list} />;
  return (
    <FlashList
      {...list}
      data={list.data?.slice(0, inSight)}
      stickyHeaderIndices={list.stickyHeaderIndices?.filter((index) => index < inSight)}
      onEndReached={null}
    />
  );
}
