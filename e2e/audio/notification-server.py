"""A desktop notification server on the session bus.

Prints one JSON line for each notification that is posted or closed, and activates the notification
whose id it reads from a line of stdin.
"""

import itertools
import json
import sys

from gi.repository import Gio, GLib

NAME = "org.freedesktop.Notifications"
PATH = "/org/freedesktop/Notifications"
METHODS = {
    "GetCapabilities": ([], ["as"]),
    "GetServerInformation": ([], ["s", "s", "s", "s"]),
    "Notify": (["s", "u", "s", "s", "s", "as", "a{sv}", "i"], ["u"]),
    "CloseNotification": (["u"], []),
}

bus = Gio.bus_get_sync(Gio.BusType.SESSION)
notification_ids = itertools.count(1)


def describe_method(name, input_types, output_types):
    arguments = [f'<arg type="{type}" direction="in"/>' for type in input_types]
    arguments += [f'<arg type="{type}" direction="out"/>' for type in output_types]
    return f'<method name="{name}">{"".join(arguments)}</method>'


def print_event(**fields):
    print(json.dumps(fields), flush=True)


def handle_call(_bus, _sender, _path, _interface, method, arguments, invocation):
    if method == "GetCapabilities":
        result = (["actions", "body"],)
    elif method == "GetServerInformation":
        result = ("test", "test", "1", "1.2")
    elif method == "Notify":
        result = (arguments[1] or next(notification_ids),)
        print_event(type="posted", id=result[0], title=arguments[3], body=arguments[4])
    else:
        result = ()
        print_event(type="closed", id=arguments[0])
    invocation.return_value(GLib.Variant(f"({''.join(METHODS[method][1])})", result))


def activate_notification(*_arguments):
    notification_id = int(sys.stdin.readline())
    bus.emit_signal(None, PATH, NAME, "ActionInvoked", GLib.Variant("(us)", (notification_id, "default")))
    return True


methods = "".join(describe_method(name, *types) for name, types in METHODS.items())
node = Gio.DBusNodeInfo.new_for_xml(f'<node><interface name="{NAME}">{methods}</interface></node>')
bus.register_object(PATH, node.interfaces[0], handle_call)
Gio.bus_own_name_on_connection(bus, NAME, Gio.BusNameOwnerFlags.NONE, lambda *_: print_event(type="ready"))
GLib.io_add_watch(sys.stdin, GLib.IO_IN, activate_notification)
GLib.MainLoop().run()
