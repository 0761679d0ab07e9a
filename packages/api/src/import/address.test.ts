import { isPublicAddress, readPageUrl } from "./address";

// These addresses are only classified. Nothing here connects to any of them.
test.each(
  `127.0.0.1 127.255.0.9 0.0.0.0 10.1.2.3 172.16.0.1 192.168.1.1 169.254.169.254 100.64.0.1 192.0.2.1
  198.18.0.1 224.0.0.1 255.255.255.255 :: ::1 fe80::1 fd00::1 fec0::1 ff02::1 ::ffff:10.0.0.1 ::7f00:1
  64:ff9b::a00:1 2002:a00:1:: 2001:db8::1`.split(/\s+/),
)("%s is not public", (address) => expect(isPublicAddress(address)).toBe(false));

test.each(["93.184.215.14", "172.32.0.1", "2606:2800:21f::1"])("%s is public", (address) => {
  expect(isPublicAddress(address)).toBe(true);
});

test.each(["http://2130706433/", "http://0x7f.1/", "http://0177.0.0.1/"])(
  "%s is known for the loopback address that it is",
  (url) => expect(readPageUrl(url).hostname).toBe("127.0.0.1"),
);

test.each([
  "",
  "soup",
  "file:///tmp/soup",
  "ftp://recipes.example/",
  "data:text/html,hi",
  "https://me:pw@recipes.example/",
  `https://recipes.example/${"a".repeat(5000)}`,
])("what is not a page's address is refused (%#)", (url) =>
  expect(() => readPageUrl(url)).toThrow("http or https"),
);
