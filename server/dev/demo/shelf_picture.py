"""Draws a stocked shelf as a PNG, the demo's stand-in for a proof photo."""

import struct
import zlib
from random import Random

WIDTH, HEIGHT = 960, 720
SHELF_PITCH, PACK_PITCH, PACK_WIDTH = 230, 88, 76
WALL, SHELF, LABEL = "eef2f6", "b9c3cf", "ffffff"
PACK_COLOURS = ["e8622c", "f2a93b", "4a86cc", "1f9254", "7b68b5"]


def draw_shelf_png(random: Random) -> bytes:
    rows = [bytearray.fromhex(WALL * WIDTH) for _ in range(HEIGHT)]

    def fill_rectangle(left: int, top: int, width: int, height: int, colour: str) -> None:
        for row in rows[top : top + height]:
            row[left * 3 : (left + width) * 3] = bytes.fromhex(colour * width)

    for shelf_top in range(SHELF_PITCH - 20, HEIGHT, SHELF_PITCH):
        fill_rectangle(0, shelf_top, WIDTH, 24, SHELF)
        for index, left in enumerate(range(46, WIDTH - PACK_PITCH, PACK_PITCH)):
            if index % 3 == 0:
                colour, height = random.choice(PACK_COLOURS), random.randrange(110, 170)
            fill_rectangle(left, shelf_top - height, PACK_WIDTH, height, colour)
            fill_rectangle(left + 10, shelf_top - height + 24, PACK_WIDTH - 20, 36, LABEL)
    return _encode_png(rows)


def _encode_png(rgb_rows: list[bytearray]) -> bytes:
    def encode_chunk(kind: bytes, data: bytes) -> bytes:
        checksum = zlib.crc32(kind + data)
        return struct.pack(">I", len(data)) + kind + data + struct.pack(">I", checksum)

    # 8 bits per channel, colour type 2 (RGB); each row starts with filter type 0.
    header = struct.pack(">IIBBBBB", WIDTH, HEIGHT, 8, 2, 0, 0, 0)
    pixels = zlib.compress(b"".join(b"\x00" + row for row in rgb_rows))
    chunks = [(b"IHDR", header), (b"IDAT", pixels), (b"IEND", b"")]
    return b"\x89PNG\r\n\x1a\n" + b"".join(encode_chunk(*chunk) for chunk in chunks)
