#!/bin/sh
# Runs a command in a Linux network namespace that has only a loopback interface.
exec unshare --map-root-user --net \
  sh -c 'PATH="$PATH:/usr/sbin:/sbin" ip link set lo up && exec "$@"' run-offline "$@"
