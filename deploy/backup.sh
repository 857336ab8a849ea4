#!/usr/bin/env bash
# Copies DATABASE_URL and STORAGE_DIRECTORY to a new directory. The server can keep running.
set -euo pipefail
umask 077

output_directory=${1:?usage: backup.sh OUTPUT_DIRECTORY}
mkdir "$output_directory"

# The database goes first: stored files are immutable, so a later copy has the files that the dump refers to.
pg_dump --format=custom --file="$output_directory/database.dump" "$DATABASE_URL"
# The account journal is left out, so that a restore cannot replace it with an older one.
# GNU tar exits with 1 when a file is added or purged during the copy.
tar --create --file="$output_directory/storage.tar" --directory="$STORAGE_DIRECTORY" \
  --exclude=./temporary --exclude=./account-journal . || [ $? -eq 1 ]

cd "$output_directory"
sha256sum database.dump storage.tar >SHA256SUMS
