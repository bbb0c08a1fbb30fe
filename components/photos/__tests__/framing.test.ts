import { moved, WHOLE, zoomed } from "@/components/photos/framing";

// Shown whole, the picture is 400 by 300.
const sizes = { stage: { width: 400, height: 800 }, picture: { width: 2000, height: 1500 } };

test("what is under the fingers stays there", () => {
  expect(zoomed(WHOLE, 4, sizes, { x: 300, y: 450 })).toEqual({ x: -300, y: -150, scale: 4 });
});

test("a drag stops at the picture's edge, and a side that fits stays centred", () => {
  const far = moved(zoomed(WHOLE, 2, sizes), { x: 999, y: 999 }, sizes);
  expect(far).toEqual({ x: 200, y: 0, scale: 2 });
});

test("zooming ends at six times, and at the whole picture in the middle", () => {
  const close = zoomed(WHOLE, 100, sizes, { x: 0, y: 0 });
  expect(close.scale).toBe(6);
  expect(zoomed(close, 0.01, sizes)).toEqual(WHOLE);
});
