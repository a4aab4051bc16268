<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
    <!-- The drive serves HTTP on the LAN. This file cannot name address ranges, so the app itself
         restricts HTTP to private addresses. -->
    <base-config cleartextTrafficPermitted="true" />
</network-security-config>
