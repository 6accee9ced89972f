"""Command line entry point: `python -m audio_bundle`."""

from audio_bundle.catalog import build_catalog
from audio_bundle.generator import update_bundle
from audio_bundle.paths import AUDIO_DIRECTORY, DATA_DIRECTORY, OVERRIDES_PATH


def main() -> None:
    catalog = build_catalog(DATA_DIRECTORY, OVERRIDES_PATH)
    result = update_bundle(catalog, AUDIO_DIRECTORY)
    total_bytes = sum(path.stat().st_size for path in AUDIO_DIRECTORY.glob("*/*.mp3"))
    print(
        f"{len(catalog)} clips, {total_bytes / 1e6:.1f} MB: {len(result.generated_ids)} generated, "
        f"{len(result.removed_ids)} removed, {len(result.replaced_ids)} replacement files kept"
    )


if __name__ == "__main__":
    main()
