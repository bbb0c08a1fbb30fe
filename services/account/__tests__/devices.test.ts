import { jot, twoDevices } from "@/__tests__/helpers/syncScenes";
import { notesOn } from "@/__tests__/helpers/testWorld";
import { signOutOrder } from "@/protocol/account";
import { signedOut } from "@/protocol/errors";
import { listDevices, renameThisDevice, signOutDevice } from "@/services/account/devices";
import { signBackIn, signOut } from "@/services/account/signIn";
import { accountSetting, acknowledgeDevice, knownDevicesSetting } from "@/services/accountStore";
import { masterKeysOf } from "@/services/crypto/masterKeys";

const endOn = async ({ ctx }) => (await ctx.db.read(accountSetting.get)).signedOut;
const keysOn = ({ ctx }) =>
  [...ctx.secrets.items.keys()].filter((name) => /seed|trackerKey/.test(name));
const namesOn = async ({ engine }) => (await listDevices(engine)).map(({ name }) => name);

async function newsOn({ ctx, engine }) {
  await listDevices(engine);
  return (await ctx.db.read(knownDevicesSetting.get)).filter(({ isNew }) => isNew);
}

function answerWith(device, order) {
  device.intercept = () => Promise.reject(signedOut(order));
  return device.sync().catch(() => {});
}

test("signed out from another, a device drops the keys, keeps its data and needs a link code", async () => {
  const { world, a, b, baby } = await twoDevices();
  await signOutDevice(a.engine, b.ctx.identity.deviceId);
  await jot(b, baby, "unsent");
  await b.sync().catch(() => {});
  expect([await endOn(b), keysOn(b)]).toEqual(["unlinked", []]);
  await expect(signBackIn(b.engine)).rejects.toMatchObject({ code: "linkNeeded" });

  await world.link(a, b);
  await world.sync(b, a);
  expect(await notesOn(a, baby.id)).toEqual(["unsent"]);
});

test("one that had signed itself out offline hears the order when it tries to come back", async () => {
  const { a, b } = await twoDevices();
  b.intercept = () => Promise.reject(new Error("offline"));
  await signOut(b.engine);
  b.intercept = null;
  await signOutDevice(a.engine, b.ctx.identity.deviceId);
  await expect(signBackIn(b.engine)).rejects.toMatchObject({ code: "linkNeeded" });
  expect([await endOn(b), keysOn(b)]).toEqual(["unlinked", []]);
});

test("a relay cannot make a device drop its keys: with no order, a forged one or an old one", async () => {
  const { world, a, b } = await twoDevices();
  let oldOrder;
  a.intercept = (_name, input, forward) => {
    oldOrder ??= input.order;
    return forward();
  };
  await signOutDevice(a.engine, b.ctx.identity.deviceId);
  await b.sync().catch(() => {});
  await world.link(a, b);
  await b.sync();
  const keys = keysOn(b);
  const [{ deviceId, publicKey }] = await listDevices(b.engine);
  const { signingSecret } = masterKeysOf(new Uint8Array(32));

  for (const order of [null, signOutOrder.sign({ deviceId, publicKey }, signingSecret), oldOrder]) {
    await answerWith(b, order);
    expect([await endOn(b), keysOn(b)]).toEqual(["elsewhere", keys]);
    b.intercept = null;
    await signBackIn(b.engine);
  }
});

test("the others hear once of each device that is linked, or linked again", async () => {
  const { world, a, b } = await twoDevices();
  expect([await newsOn(a), await newsOn(b)]).toEqual([[], []]);
  const laptop = await world.link(a, await world.device("Laptop"));
  const [news] = await newsOn(b);
  expect([news.name, await newsOn(laptop)]).toEqual(["Laptop", []]);
  await acknowledgeDevice(b.ctx, news.publicKey);
  await signOut(laptop.engine);
  await signBackIn(laptop.engine);
  expect(await newsOn(b)).toEqual([]);

  await signOutDevice(a.engine, laptop.ctx.identity.deviceId);
  await world.link(a, laptop);
  expect(await newsOn(b)).toMatchObject([{ name: "Laptop" }]);
});

test("a device keeps the name that it is given, through a sign-out too", async () => {
  const { a, b } = await twoDevices();
  await renameThisDevice(b.engine, " Kitchen ");
  expect(await namesOn(a)).toEqual(["ann's phone", "Kitchen"]);
  await expect(renameThisDevice(b.engine, "x".repeat(61))).rejects.toMatchObject({
    code: "labelTooLong",
  });
  await signOut(b.engine);
  await signBackIn(b.engine);
  expect(await namesOn(a)).toEqual(["ann's phone", "Kitchen"]);
  await renameThisDevice(b.engine, "");
  expect(await namesOn(a)).toEqual(["ann's phone", "Tablet"]);
});
