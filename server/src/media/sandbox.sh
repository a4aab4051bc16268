#!/bin/sh
# Runs "$@" in a root directory that holds only system files and JOB_DIRECTORY, as /job.
# sandbox.ts starts this in new namespaces, so no mount is visible to any other process.
set -eu

# The working directory stays reachable even if the next mount covers its path.
cd "$JOB_DIRECTORY"
root=/tmp
mount -t tmpfs tmpfs "$root"
mkdir "$root/job" "$root/tmp" "$root/dev" "$root/etc" "$root/proc"
mount --no-canonicalize --bind . "$root/job"

for directory in /bin /lib /lib64 /usr/bin /usr/lib /usr/lib64 /usr/share /usr/local/bin \
  /usr/local/share/fonts /opt/libreoffice* /etc/alternatives /etc/fonts /etc/libreoffice \
  /var/cache/fontconfig /var/lib/libreoffice; do
  if [ -d "$directory" ]; then
    mkdir -p "$root$directory"
    mount --rbind "$directory" "$root$directory"
  fi
done

for file in /dev/null /dev/urandom /etc/ld.so.cache /etc/localtime /etc/passwd /proc/version; do
  if [ -e "$file" ]; then
    : >"$root$file"
    mount --bind "$file" "$root$file"
  fi
done

# An operator may keep the users' files below one of the system directories.
for directory in "$DATA_DIRECTORY" "$REPLICA_DIRECTORY"; do
  if [ -n "$directory" ] && [ -d "$root$directory" ]; then
    mount -t tmpfs tmpfs "$root$directory"
  fi
done

# Without /proc/self/exe, the dynamic linker cannot find the libraries beside an executable.
program_directory=$(dirname "$(readlink -f "$(command -v "$1")")")

exec unshare --root="$root" --wd=/job env -i PATH="$PATH" LC_ALL="$LC_ALL" HOME=/job TMPDIR=/job \
  LD_LIBRARY_PATH="$program_directory" "$@"
